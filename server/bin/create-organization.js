import { newUserSchema, organizationNameSchema } from '@lindero/domain/accounts';
import { createOrganization } from '../src/modules/organizations/service.js';
import { runAccountCommand } from './account-command.js';

const { email, displayName } = newUserSchema.shape;
const optionSchemas = {
  name: organizationNameSchema,
  'admin-email': email,
  'admin-name': displayName,
};

await runAccountCommand(optionSchemas, async (context, options, passwordHash) => {
  const adminFields = {
    email: options['admin-email'],
    displayName: options['admin-name'],
    passwordHash,
  };
  const { admin } = await createOrganization(context, { name: options.name, adminFields });
  return admin;
});
