import { Sheet } from './Sheet.js';
import { Button } from './ui/Button.js';
import { Notice } from './ui/Notice.js';

/** A sheet for a `form` from `useForm`, with its submit button and the reason of a failed save. */
export function EditorSheet({ form, submitTitle, submitButtonProps, footerNotice, ...sheetProps }) {
  return (
    <Sheet
      hasUnsavedChanges={form.dirty}
      footer={
        <>
          {form.submitError ? <Notice tone="danger" text={form.submitError} /> : footerNotice}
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
