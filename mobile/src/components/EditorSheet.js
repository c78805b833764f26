import { Sheet } from './Sheet.js';
import { Button } from './ui/Button.js';
import { Notice } from './ui/Notice.js';

// The invalid field can be scrolled out of view.
const INVALID_FORM_MESSAGE = 'Revisa los campos marcados';

/** A sheet for a `form` from `useForm`, with its submit button and the reason of a failed save. */
export function EditorSheet({ form, submitTitle, submitButtonProps, footerNotice, ...sheetProps }) {
  const errorMessage =
    form.submitCount > 0 && !form.isValid ? INVALID_FORM_MESSAGE : form.submitError;
  return (
    <Sheet
      hasUnsavedChanges={form.dirty}
      isSaving={form.isSubmitting}
      footer={
        <>
          {errorMessage ? <Notice tone="danger" text={errorMessage} /> : footerNotice}
          <Button
            title={submitTitle}
            variant="filled"
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
            {...submitButtonProps}
          />
        </>
      }
      {...sheetProps}
    />
  );
}
