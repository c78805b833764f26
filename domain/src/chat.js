import { z } from 'zod';
import { createRequiredTextSchema } from './field-schemas.js';

export const CHAT_CHANNELS = ['copilot', 'legal'];
export const MAX_QUESTION_LENGTH = 500;

export const questionSchema = z.object({
  text: createRequiredTextSchema(MAX_QUESTION_LENGTH, 'Escribe tu pregunta'),
});
