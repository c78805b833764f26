import { hideError, showError } from './error-note.js';
import { getErrorMessage, sendRequest } from './http.js';

const DEBOUNCE_MS = 150;

const form = document.getElementById('type-form');
const impactPanel = document.getElementById('type-impact');
let abortController;
let timeoutId;

async function refreshImpact() {
  abortController?.abort();
  abortController = new AbortController();
  const { signal } = abortController;
  try {
    const body = new URLSearchParams(new FormData(form));
    impactPanel.innerHTML = await sendRequest(`${location.pathname}/impact`, {
      method: 'POST',
      body,
      signal,
    });
    hideError();
  } catch (error) {
    if (signal.aborted) return;
    impactPanel.replaceChildren();
    showError(getErrorMessage(error));
  }
}

form.addEventListener('input', () => {
  clearTimeout(timeoutId);
  timeoutId = setTimeout(refreshImpact, DEBOUNCE_MS);
});
// After a refused save, the form already differs from the stored type.
refreshImpact();
