import { registerShortcuts } from './shortcuts.js';

const form = document.getElementById('queue-form');
const selectAllCheckbox = document.getElementById('select-all');
const rows = [...form.querySelectorAll('.row')];
const checkboxes = [...form.querySelectorAll('[name="documentIds"]:enabled')];

function renderSelection() {
  const selectedCount = checkboxes.filter(({ checked }) => checked).length;
  selectAllCheckbox.disabled = checkboxes.length === 0;
  selectAllCheckbox.checked = selectedCount > 0 && selectedCount === checkboxes.length;
  selectAllCheckbox.indeterminate = selectedCount > 0 && selectedCount < checkboxes.length;
  document.getElementById('confirm-button').disabled = selectedCount === 0;
  document.getElementById('selected-count').textContent = selectedCount || '';
}

function findFocusedRowIndex() {
  return rows.findIndex((row) => row.contains(document.activeElement));
}

function moveFocus(step) {
  rows[Math.max(0, findFocusedRowIndex() + step)]?.querySelector('a').focus();
}

form.addEventListener('change', ({ target }) => {
  if (target === selectAllCheckbox) {
    for (const checkbox of checkboxes) checkbox.checked = target.checked;
  }
  renderSelection();
});

registerShortcuts({
  j: () => moveFocus(1),
  k: () => moveFocus(-1),
  x: () => rows[findFocusedRowIndex()]?.querySelector('input').click(),
});
// The browser restores checked boxes after the script runs.
window.addEventListener('pageshow', renderSelection);
