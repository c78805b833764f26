import { registerShortcuts } from './shortcuts.js';

const form = document.getElementById('queue-form');
const selectAllCheckbox = document.getElementById('select-all');
const rows = [...form.querySelectorAll('.row')];
const recommendedCheckboxes = [...form.querySelectorAll('[data-recommended]')];

function renderSelection() {
  const selectedCount = form.querySelectorAll('[name="documentIds"]:checked').length;
  selectAllCheckbox.disabled = recommendedCheckboxes.length === 0;
  selectAllCheckbox.checked =
    !selectAllCheckbox.disabled && recommendedCheckboxes.every(({ checked }) => checked);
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
    for (const checkbox of recommendedCheckboxes) checkbox.checked = target.checked;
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
