import { getErrorMessage } from '../api/errors.js';
import { useShowToast } from './ToastProvider.js';

/**
 * Returns `runAction(action, successText?)` for a button outside a form. It shows a failure of the
 * async `action` as a toast, and resolves to whether the action succeeded.
 */
export function useRunAction() {
  const showToast = useShowToast();
  return async function runAction(action, successText) {
    try {
      await action();
    } catch (error) {
      showToast({ text: getErrorMessage(error), tone: 'danger' });
      return false;
    }
    if (successText) showToast({ text: successText });
    return true;
  };
}
