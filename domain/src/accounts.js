import { z } from 'zod';
import { createRequiredTextSchema } from './field-schemas.js';
import { ROLES } from './roles.js';

export const MAGIC_CODE_LENGTH = 8;
export const MIN_PASSWORD_LENGTH = 8;

const MAX_PASSWORD_LENGTH = 200;
const INVALID_EMAIL_MESSAGE = 'Escribe un correo válido';
const INVALID_CODE_MESSAGE = `Escribe los ${MAGIC_CODE_LENGTH} dígitos del código`;

export const emailSchema = createEmailSchema('Escribe tu correo');

const passwordSchema = z
  .string('Escribe tu contraseña')
  .max(MAX_PASSWORD_LENGTH, `Escribe hasta ${MAX_PASSWORD_LENGTH} caracteres`);

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `La contraseña necesita al menos ${MIN_PASSWORD_LENGTH} caracteres`,
);

export const loginSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Escribe tu contraseña'),
});

export const magicLinkRequestSchema = z.object({ email: emailSchema });

export const passwordResetRequestSchema = z.object({ email: emailSchema });

export const passwordChangeSchema = z
  .object({ password: newPasswordSchema, confirmation: z.string('Repite la contraseña') })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ['confirmation'],
    error: 'Las contraseñas no coinciden',
  });

export const magicLinkVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string(INVALID_CODE_MESSAGE)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${MAGIC_CODE_LENGTH}}$`), INVALID_CODE_MESSAGE),
});

export const newUserSchema = z.object({
  email: createEmailSchema('Escribe el correo'),
  displayName: createRequiredTextSchema(80, 'Escribe el nombre'),
  role: z.enum(ROLES, 'Elige un rol'),
});

export const userChangesSchema = newUserSchema.omit({ email: true });

export const organizationNameSchema = createRequiredTextSchema(120, 'Escribe el nombre');

function createEmailSchema(requiredMessage) {
  return z
    .string(requiredMessage)
    .trim()
    .toLowerCase()
    .min(1, requiredMessage)
    .max(254, INVALID_EMAIL_MESSAGE)
    .pipe(z.email(INVALID_EMAIL_MESSAGE));
}
