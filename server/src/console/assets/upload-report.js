import { hideError, showError } from './error-note.js';
import { getErrorMessage, sendRequest } from './http.js';

const POLL_INTERVAL_MS = 2000;

const report = document.getElementById('upload-report');
let previousHtml;

async function refreshReport() {
  try {
    const html = await sendRequest(location.href);
    // Replacing identical markup would only drop the user's focus and selection.
    if (html !== previousHtml) report.innerHTML = html;
    previousHtml = html;
    hideError();
  } catch (error) {
    showError(getErrorMessage(error));
  }
  scheduleRefresh();
}

function scheduleRefresh() {
  if (report.querySelector('[data-processing]')) setTimeout(refreshReport, POLL_INTERVAL_MS);
}

scheduleRefresh();
