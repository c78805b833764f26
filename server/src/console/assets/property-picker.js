/** The combobox of partials/property-picker.eta, with the keys of the WAI-ARIA pattern. */
import { hideError, showError } from './error-note.js';
import { getErrorMessage, sendRequest } from './http.js';

const searchInput = document.getElementById('property-search');
const idInput = searchInput.form.elements.propertyId;
const popup = document.getElementById('property-popup');
const statusRegion = document.getElementById('property-status');
let lastSelection = { value: idInput.value, label: searchInput.value };
let abortController;
let pendingSearch = null;

export function selectProperty({ value, label }) {
  lastSelection = { value, label };
  idInput.value = value;
  searchInput.value = label;
  closePopup();
  idInput.dispatchEvent(new Event('input', { bubbles: true }));
}

export function focusPropertyPicker() {
  searchInput.focus();
}

/** With a selection, the text is its label and not a search, so every property is offered. */
function startSearch() {
  abortController?.abort();
  abortController = new AbortController();
  activateOption(null);
  pendingSearch = loadOptions(idInput.value ? '' : searchInput.value, abortController.signal);
}

async function loadOptions(searchText, signal) {
  try {
    const query = new URLSearchParams({ q: searchText });
    popup.innerHTML = await sendRequest(`/console/properties?${query}`, { signal });
    statusRegion.textContent = popup.querySelector('p').textContent;
    setPopupOpen(true);
    if (searchText.trim()) activateOption(listOptions()[0]);
    hideError();
  } catch (error) {
    if (signal.aborted) return;
    setPopupOpen(false);
    showError(getErrorMessage(error));
  }
  pendingSearch = null;
}

function closePopup() {
  abortController?.abort();
  pendingSearch = null;
  activateOption(null);
  setPopupOpen(false);
}

function setPopupOpen(isOpen) {
  popup.hidden = !isOpen;
  searchInput.ariaExpanded = isOpen;
}

function listOptions() {
  return [...popup.querySelectorAll('[role="option"]')];
}

function findActiveOption() {
  return popup.querySelector('[aria-selected="true"]');
}

function activateOption(activeOption) {
  for (const option of listOptions()) option.ariaSelected = option === activeOption;
  searchInput.setAttribute('aria-activedescendant', activeOption?.id ?? '');
  activeOption?.scrollIntoView({ block: 'nearest' });
}

function moveActiveOption(step) {
  const options = listOptions();
  const index = options.indexOf(findActiveOption()) + step;
  activateOption(options[Math.min(Math.max(0, index), options.length - 1)]);
}

function selectActiveOption() {
  const option = findActiveOption();
  if (option) selectProperty(option.dataset);
  else closePopup();
}

/** A handled key is `defaultPrevented`, so that it neither submits the form nor leaves the field. */
async function handleKey(event) {
  const { key } = event;
  const isSearching = !popup.hidden || pendingSearch !== null;
  if (key === 'ArrowDown' || key === 'ArrowUp') {
    event.preventDefault();
    if (isSearching) moveActiveOption(key === 'ArrowDown' ? 1 : -1);
    else startSearch();
  } else if (key === 'Enter' && isSearching) {
    event.preventDefault();
    await pendingSearch;
    selectActiveOption();
  } else if (key === 'Escape' && isSearching) {
    event.preventDefault();
    selectProperty(lastSelection);
  } else if (key === 'Tab') {
    selectActiveOption();
  }
}

searchInput.addEventListener('keydown', handleKey);
searchInput.addEventListener('click', () => {
  if (idInput.value) searchInput.select();
  startSearch();
});
searchInput.addEventListener('focus', () => searchInput.select());
searchInput.addEventListener('input', () => {
  idInput.value = '';
  startSearch();
});
searchInput.addEventListener('blur', () => {
  closePopup();
  // Text that names no selected property must not look like one.
  if (!idInput.value) searchInput.value = '';
});

// Otherwise the input would lose the focus, and close the popup, before the click.
popup.addEventListener('mousedown', (event) => event.preventDefault());
popup.addEventListener('click', ({ target }) => {
  const option = target.closest('[role="option"]');
  if (option) selectProperty(option.dataset);
});
