/** Behaviour that every page has. */

const dateFormat = new Intl.DateTimeFormat('es-MX', { dateStyle: 'medium', timeZone: 'UTC' });
const menuButton = document.querySelector('.menu-button');
let hasUnsavedInput = false;

function toggleAriaState(element, attributeName) {
  const isOn = element.getAttribute(attributeName) !== 'true';
  element.setAttribute(attributeName, isOn);
  return isOn;
}

function preventRepeatedSubmit(event) {
  const form = event.target;
  // A download leaves the page in place, so its form would stay busy.
  if (form.method !== 'post' || 'download' in form.dataset) return;
  if (form.ariaBusy === 'true') event.preventDefault();
  form.ariaBusy = 'true';
  hasUnsavedInput = false;
}

/** A field's error and source describe the value that it had when the page loaded. */
function clearFieldFeedback({ target }) {
  const field = target.closest('.field');
  field?.querySelector('.field-error, .field-source')?.remove();
  field?.querySelector('[aria-invalid]')?.setAttribute('aria-invalid', 'false');
}

menuButton?.addEventListener('click', () => toggleAriaState(menuButton, 'aria-expanded'));

for (const button of document.querySelectorAll('[data-reveal]')) {
  button.addEventListener('click', () => {
    const input = document.getElementById(button.dataset.reveal);
    input.type = toggleAriaState(button, 'aria-pressed') ? 'text' : 'password';
  });
}

// A date input follows the browser's language, so 02/01 alone could be either of two dates.
for (const output of document.querySelectorAll('.date-text')) {
  const input = document.getElementById(output.htmlFor.value);
  const renderDate = () => {
    output.value = input.valueAsDate ? dateFormat.format(input.valueAsDate) : '';
  };
  input.form.addEventListener('input', renderDate);
  renderDate();
}

document.addEventListener('input', clearFieldFeedback);
document.addEventListener('submit', preventRepeatedSubmit);
document.querySelector('[data-confirm-leave]')?.addEventListener('input', () => {
  hasUnsavedInput = true;
});
window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedInput) event.preventDefault();
});
// The back button can restore a page as it was while submitting.
window.addEventListener('pageshow', () => {
  for (const form of document.forms) form.ariaBusy = null;
});

// A refused form comes back without its passwords, so typing starts again at the first one.
document.querySelector('[aria-invalid="true"], [type="password"][autofocus]')?.focus();
