import { focusPropertyPicker, selectProperty } from './property-picker.js';
import { registerShortcuts } from './shortcuts.js';

const form = document.getElementById('review-form');
const { expiresOn, hasNoExpiry } = form.elements;
const pageImage = document.getElementById('page-image');
const zoomButton = document.getElementById('zoom-button');
const deleteDialog = document.getElementById('delete-dialog');
let pageNumber = 1;

function turnPage(step) {
  pageNumber = Math.min(Math.max(1, pageNumber + step), Number(pageImage.dataset.pageCount));
  pageImage.src = new URL(pageNumber, pageImage.src);
  document.getElementById('page-number').textContent = pageNumber;
}

function renderImageState() {
  const hasFailed = pageImage.complete && pageImage.naturalWidth === 0;
  pageImage.hidden = hasFailed;
  document.getElementById('page-error').hidden = !hasFailed;
}

function applyChoice({ field, value, label }) {
  if (field === 'propertyId') {
    selectProperty({ value, label });
    return;
  }
  form.elements[field].value = value;
  form.elements[field].dispatchEvent(new Event('input', { bubbles: true }));
}

function submitOnEnter(event) {
  if (event.key !== 'Enter' || event.defaultPrevented) return;
  if (deleteDialog.open || event.target.matches('a, button, summary')) return;
  event.preventDefault();
  // A key that is held down must not also confirm the next document.
  if (!event.repeat) form.requestSubmit();
}

for (const button of document.querySelectorAll('[data-page-step]')) {
  button.addEventListener('click', () => turnPage(Number(button.dataset.pageStep)));
}
zoomButton.addEventListener('click', () => {
  zoomButton.ariaPressed = pageImage.classList.toggle('zoomed');
});
pageImage.addEventListener('load', renderImageState);
pageImage.addEventListener('error', renderImageState);
renderImageState();

for (const button of form.querySelectorAll('[data-field]')) {
  button.addEventListener('click', () => applyChoice(button.dataset));
}
expiresOn.addEventListener('input', () => {
  hasNoExpiry.checked = false;
});
hasNoExpiry.addEventListener('input', () => {
  expiresOn.value = hasNoExpiry.checked ? '' : expiresOn.defaultValue;
});

document.getElementById('delete-button').addEventListener('click', () => deleteDialog.showModal());
document.getElementById('cancel-button').addEventListener('click', () => deleteDialog.close());
document.addEventListener('keydown', submitOnEnter);
registerShortcuts({ e: focusPropertyPicker });
