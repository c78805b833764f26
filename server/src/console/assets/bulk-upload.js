import { uploadBatch } from './batch-uploader.js';
import { registerDropZone } from './drop-zone.js';
import { hideError, showError } from './error-note.js';
import { getErrorMessage, postJson } from './http.js';

const SYSTEM_FILE_PATTERN = /^(\._|~\$|(\.ds_store|thumbs\.db|desktop\.ini)$)/i;

const { format: formatInteger } = new Intl.NumberFormat('es-MX');
const { compare: comparePaths } = new Intl.Collator('es', { numeric: true });
const dropZone = document.getElementById('drop-zone');
const progressPanel = document.getElementById('upload-progress');
let abortController = null;

function handleFiles(allFiles) {
  if (abortController) return;
  const files = allFiles
    .filter(({ file }) => !SYSTEM_FILE_PATTERN.test(file.name))
    .sort((first, second) => comparePaths(first.path, second.path));
  // `crypto.subtle` exists only on https and on localhost.
  if (!window.isSecureContext) showError('La carga masiva necesita una conexión segura (https)');
  else if (files.length === 0) showError('La carpeta no tiene archivos');
  else runUpload(files);
}

async function runUpload(files) {
  const name = getBatchName(files);
  const onFileSettled = startProgress(name, files.length);
  abortController = new AbortController();
  const { signal } = abortController;
  try {
    const batch = await postJson('/console/uploads', { name, fileCount: files.length }, signal);
    const maxBytes = Number(dropZone.dataset.maxBytes);
    await uploadBatch({ batchId: batch.id, files, maxBytes, signal, onFileSettled });
    abortController = null;
    location.assign(`/console/uploads/${batch.id}`);
  } catch (error) {
    const cause = signal.aborted ? 'Detuviste la carga' : getErrorMessage(error);
    abortController.abort();
    abortController = null;
    showProgressPanel(false);
    showError(`${cause}. Vuelve a subir la carpeta y solo se enviará lo que falta.`);
  }
}

function getBatchName(files) {
  const rootNames = new Set(files.map(({ path }) => path.split('/')[0]));
  const [firstName] = rootNames;
  return rootNames.size === 1
    ? firstName
    : `${firstName} y ${formatInteger(rootNames.size - 1)} más`;
}

/** Shows the progress panel, and returns the function that counts one more file in a state. */
function startProgress(name, fileCount) {
  const counts = { uploaded: 0, skipped: 0, rejected: 0 };
  hideError();
  showProgressPanel(true);
  document.getElementById('batch-name').textContent = `Subiendo ${name}`;
  renderProgress(counts, fileCount);
  return (state) => {
    counts[state] += 1;
    renderProgress(counts, fileCount);
  };
}

function renderProgress({ uploaded, skipped, rejected }, fileCount) {
  const settledCount = uploaded + skipped + rejected;
  const parts = [
    `${formatInteger(settledCount)} de ${formatInteger(fileCount)}`,
    skipped > 0 && `Ya estaban: ${formatInteger(skipped)}`,
    rejected > 0 && `Rechazados: ${formatInteger(rejected)}`,
  ];
  document.getElementById('progress-text').textContent = parts.filter(Boolean).join(' · ');
  document.getElementById('progress-percent').textContent =
    `${Math.floor((100 * settledCount) / fileCount)}%`;
  progressPanel.querySelector('progress').value = settledCount / fileCount;
}

function showProgressPanel(isVisible) {
  progressPanel.hidden = !isVisible;
  dropZone.hidden = isVisible;
}

registerDropZone(dropZone, handleFiles);
document.getElementById('stop-button').addEventListener('click', () => abortController?.abort());
window.addEventListener('beforeunload', (event) => {
  if (abortController) event.preventDefault();
});
