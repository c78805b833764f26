import { loginSchema } from '@lindero/domain/accounts';
import { z } from 'zod';
import { SIGN_IN_RATE_LIMIT } from '../../modules/auth/attempt-limits.js';
import { authenticatePassword } from '../../modules/auth/sign-in-service.js';
import { processForm } from '../forms.js';
import { renderPage } from '../rendering.js';
import { endConsoleSession, startConsoleSession } from '../session.js';

const signInFormSchema = loginSchema.extend({
  // Anything but a console path would make the sign-in page an open redirect.
  next: z
    .string()
    .regex(/^\/console\/[\w\-/?=&%+.]*$/)
    .catch('/console'),
});

export function registerSignInRoutes(server, context) {
  server.post('/', { config: { rateLimit: SIGN_IN_RATE_LIMIT } }, (request, reply) =>
    processForm(reply, {
      schema: signInFormSchema,
      renderForm: (form) => renderPage(reply, 'sign-in', form),
      async submit({ next, ...credentials }) {
        await startConsoleSession(context, reply, await authenticatePassword(context, credentials));
        return reply.redirect(next, 303);
      },
    }),
  );

  server.post('/sign-out', async (request, reply) => {
    await endConsoleSession(context, reply);
    return reply.redirect('/console', 303);
  });
}
