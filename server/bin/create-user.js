import { newUserSchema } from '@lindero/domain/accounts';
import { idSchema } from '@lindero/domain/field-schemas';
import { createJobQueue } from '../src/adapters/job-queue.js';
import { JOB_DEFINITIONS } from '../src/job-definitions.js';
import { createSystemActor } from '../src/modules/audit/service.js';
import { createUser } from '../src/modules/users/service.js';
import { runAccountCommand } from './account-command.js';

const { email, displayName, role } = newUserSchema.shape;
const optionSchemas = { 'org-id': idSchema, email, name: displayName, role };

await runAccountCommand(optionSchemas, async (context, options, passwordHash) => {
  // In a large organization, a job creates a new admin's alerts.
  const jobQueue = await createJobQueue({
    databaseUrl: context.config.DATABASE_URL,
    jobDefinitions: JOB_DEFINITIONS,
    logger: context.logger,
  });
  try {
    return await createUser({ ...context, jobQueue }, createSystemActor(options['org-id']), {
      email: options.email,
      displayName: options.name,
      role: options.role,
      passwordHash,
    });
  } finally {
    await jobQueue.close();
  }
});
