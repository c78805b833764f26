const errorNote = document.getElementById('script-error');

export function showError(message) {
  errorNote.querySelector('span').textContent = message;
  errorNote.hidden = false;
}

export function hideError() {
  errorNote.hidden = true;
}
