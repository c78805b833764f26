import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { getErrorMessage } from '../api/errors.js';

/**
 * Formik with a zod `schema`. `onSubmit` receives the schema's output; if it rejects, the input
 * stays and `submitError` holds the reason. `validate(values)` can return more errors by field.
 */
export function useForm({ initialValues, schema, validate, onSubmit }) {
  const [submitError, setSubmitError] = useState(null);
  const inputsRef = useRef({});
  const isSubmittingRef = useRef(false);

  const formik = useFormik({
    initialValues,
    validate: (values) => ({ ...getSchemaErrors(schema, values), ...validate?.(values) }),
    onSubmit: async (values) => onSubmit(schema.parse(values)),
  });

  async function submitForm() {
    // A double tap arrives before the render that disables the button.
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmitError(null);
    try {
      await formik.submitForm();
    } catch (error) {
      setSubmitError(getErrorMessage(error));
    }
    isSubmittingRef.current = false;
  }

  /** Errors appear only after the first attempt to submit. */
  function getFieldProps(name) {
    return {
      value: formik.values[name],
      error: formik.submitCount > 0 ? formik.errors[name] : undefined,
      onChange: (value) => formik.setFieldValue(name, value),
    };
  }

  /** The return key moves to the field `nextName` or, without one, closes the keyboard. */
  function getTextFieldProps(name, nextName) {
    return {
      ...getFieldProps(name),
      ref: (input) => {
        inputsRef.current[name] = input;
      },
      returnKeyType: nextName ? 'next' : 'done',
      // An iOS number pad has no return key, and React Native titles its substitute in English.
      inputAccessoryViewButtonLabel: nextName ? 'Siguiente' : 'Listo',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => inputsRef.current[nextName]?.focus(),
    };
  }

  return { ...formik, submitForm, submitError, getFieldProps, getTextFieldProps };
}

function getSchemaErrors(schema, values) {
  const errors = {};
  for (const { path, message } of schema.safeParse(values).error?.issues ?? [])
    errors[path[0]] ??= message;
  return errors;
}
