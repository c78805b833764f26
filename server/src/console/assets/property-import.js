import { registerDropZone } from './drop-zone.js';
import { hideError, showError } from './error-note.js';
import { getErrorMessage, postFile } from './http.js';

const resultPanel = document.getElementById('import-result');
let previewedBytes;
let isBusy = false;

async function showResult(button, loadHtml) {
  if (isBusy) return;
  isBusy = true;
  button.ariaBusy = 'true';
  hideError();
  try {
    resultPanel.innerHTML = await loadHtml();
  } catch (error) {
    showError(getErrorMessage(error));
  }
  isBusy = false;
  button.ariaBusy = null;
  window.scrollTo(0, 0);
}

async function previewFile(file) {
  resultPanel.replaceChildren();
  document.getElementById('file-name').textContent = file.name;
  // A copy, because the browser refuses to send a file that was saved again after it was picked.
  previewedBytes = new Blob([await file.arrayBuffer()]);
  return postFile('/console/import/preview', previewedBytes);
}

registerDropZone(document.getElementById('drop-zone'), (files) => {
  if (files.length === 1)
    showResult(document.getElementById('file-button'), () => previewFile(files[0].file));
  else showError('Elige un solo archivo');
});

resultPanel.addEventListener('click', ({ target }) => {
  const { checksum } = target.dataset;
  if (checksum)
    showResult(target, () => postFile(`/console/import?checksum=${checksum}`, previewedBytes));
});
