import { newUserSchema } from '@lindero/domain/accounts';
import { idSchema } from '@lindero/domain/field-schemas';
import { createSystemActor } from '../src/modules/audit/service.js';
import { createUser } from '../src/modules/users/service.js';
import { runAccountCommand } from './account-command.js';

const { email, displayName, role } = newUserSchema.shape;
const optionSchemas = { 'org-id': idSchema, email, name: displayName, role };

await runAccountCommand(optionSchemas, (context, options, passwordHash) =>
  createUser(context, createSystemActor(options['org-id']), {
    email: options.email,
    displayName: options.name,
    role: options.role,
    passwordHash,
  }),
);
