import { showError } from './error-note.js';
import { getErrorMessage } from './http.js';

/** Calls `handleFiles` with the `{ file, path }` of each file dropped on the page or picked in `zone`. */
export function registerDropZone(zone, handleFiles) {
  for (const input of zone.querySelectorAll('input[type="file"]')) {
    input.addEventListener('change', () => {
      const files = [...input.files].map((file) => ({
        file,
        path: file.webkitRelativePath || file.name,
      }));
      // Otherwise picking the same file again fires no event.
      input.value = '';
      handleFiles(files);
    });
  }

  // The whole page accepts a drop, because a missed one would navigate to the file.
  document.addEventListener('dragover', (event) => {
    event.preventDefault();
    zone.classList.add('dragging');
  });
  document.addEventListener('dragleave', () => zone.classList.remove('dragging'));
  document.addEventListener('drop', (event) => {
    event.preventDefault();
    zone.classList.remove('dragging');
    const entries = [...event.dataTransfer.items].map((item) => item.webkitGetAsEntry());
    listFiles(entries.filter(Boolean)).then(handleFiles, (error) =>
      showError(getErrorMessage(error)),
    );
  });
}

async function listFiles(entries) {
  const files = [];
  for (const entry of entries) {
    if (entry.isDirectory) {
      files.push(await listFiles(await readDirectory(entry)));
    } else {
      const file = await new Promise((resolve, reject) => entry.file(resolve, reject));
      files.push({ file, path: entry.fullPath.slice(1) });
    }
  }
  return files.flat();
}

/** Each `readEntries` call returns only the next 100 entries. */
async function readDirectory(directory) {
  const reader = directory.createReader();
  const entries = [];
  let page;
  do {
    page = await new Promise((resolve, reject) => reader.readEntries(resolve, reject));
    entries.push(...page);
  } while (page.length > 0);
  return entries;
}
