const TEXT_ENTRY_SELECTOR = 'input:not([type="checkbox"]), select';

/**
 * Outside text fields and dialogs, a key calls its function in `handlersByKey`, or else clicks the
 * element whose `aria-keyshortcuts` names it. Escape leaves a field.
 */
export function registerShortcuts(handlersByKey) {
  document.addEventListener('keydown', (event) => {
    const key = event.key?.toLowerCase();
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    if (!key || hasModifier || event.defaultPrevented) return;
    if (document.querySelector('dialog[open]')) return;
    if (key === 'escape') document.activeElement.blur();
    if (event.target.matches(TEXT_ENTRY_SELECTOR)) return;

    const element = document.querySelector(`[aria-keyshortcuts="${CSS.escape(key)}" i]`);
    const handleKey = handlersByKey[key] ?? (element && (() => element.click()));
    if (!handleKey) return;
    event.preventDefault();
    handleKey();
  });
}
