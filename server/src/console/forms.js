import { createOptionalTextSchema } from '@lindero/domain/field-schemas';
import { z } from 'zod';
import { RequestError } from '../errors.js';
import { createPageQuerySchema } from '../http/schemas.js';

const ROWS_PER_PAGE = 50;

export const listQuerySchema = createPageQuerySchema(ROWS_PER_PAGE);
export const searchQuerySchema = z.object({ q: createOptionalTextSchema(200) });

/**
 * Validates the posted form with `schema` and calls `submit(fields)`. When either refuses it, calls
 * `renderForm({ values, errors })` instead, so that the page keeps its input. `errors` are keyed by
 * field name, and by `form` for a refusal of `submit`.
 */
export async function processForm(reply, { schema, submit, renderForm }) {
  const values = reply.request.body ?? {};
  const result = schema.safeParse(values);
  if (!result.success) {
    const errors = {};
    for (const { path, message } of result.error.issues) errors[path[0] ?? 'form'] ??= message;
    reply.status(400);
    return renderForm({ values, errors });
  }
  try {
    return await submit(result.data);
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    if (error.statusCode >= 500) reply.log.error({ err: error }, 'Form submission failed');
    reply.status(error.statusCode);
    return renderForm({ values, errors: { form: error.message } });
  }
}

/** A form sends one checked box as a string, several as an array, and none as nothing. */
export function readCheckedValues(formValue) {
  return [formValue ?? []].flat();
}
