import { z } from 'zod';
import { questionSchema } from './chat.js';
import { findStateName } from './mexican-states.js';
import { normalizeText } from './text.js';

export const FEDERAL_JURISDICTION = 'federal';
export const NO_SOURCE_MESSAGE = 'No encontré una fuente para responder';

const INVALID_JURISDICTION_MESSAGE = 'Elige «federal» o un estado';

/** Outputs `federal` or the stored name of a state. */
export const jurisdictionSchema = z
  .string(INVALID_JURISDICTION_MESSAGE)
  .transform((text) =>
    normalizeText(text) === FEDERAL_JURISDICTION ? FEDERAL_JURISDICTION : findStateName(text),
  )
  .pipe(z.string(INVALID_JURISDICTION_MESSAGE));

/**
 * `jurisdiction` is a state (its law and federal law), `federal` (federal law only) or null (all).
 * A state that `text` names takes precedence.
 */
export const legalQuestionSchema = questionSchema.extend({
  jurisdiction: jurisdictionSchema.nullish(),
});
