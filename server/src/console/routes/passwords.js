import {
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
  passwordResetRequestSchema,
} from '@lindero/domain/accounts';
import { hasRole } from '@lindero/domain/roles';
import { z } from 'zod';
import { SIGN_IN_RATE_LIMIT } from '../../modules/auth/attempt-limits.js';
import {
  getPasswordLinkOwner,
  LINK_LIFETIME_HOURS,
  sendPasswordReset,
  setPassword,
} from '../../modules/auth/password-service.js';
import { redirectWithFlash } from '../cookies.js';
import { processForm } from '../forms.js';
import { renderPage } from '../rendering.js';
import { startConsoleSession } from '../session.js';

const linkQuerySchema = z.object({ token: z.string().catch('') });

export function registerPasswordRoutes(server, context) {
  const config = { rateLimit: SIGN_IN_RATE_LIMIT };
  const linkOptions = { config, schema: { querystring: linkQuerySchema } };

  async function renderPasswordForm(reply, form) {
    const user = await getPasswordLinkOwner(context, reply.request.query.token);
    return renderPage(reply, 'set-password', { user, minLength: MIN_PASSWORD_LENGTH, ...form });
  }

  server.get('/forgot-password', (request, reply) => renderPage(reply, 'forgot-password'));

  server.post('/forgot-password', { config }, (request, reply) =>
    processForm(reply, {
      schema: passwordResetRequestSchema,
      renderForm: (form) => renderPage(reply, 'forgot-password', form),
      async submit({ email }) {
        await sendPasswordReset(context, email);
        return renderPage(reply, 'reset-sent', { email, lifetimeHours: LINK_LIFETIME_HOURS });
      },
    }),
  );

  server.get('/set-password', linkOptions, (request, reply) => renderPasswordForm(reply));

  server.post('/set-password', linkOptions, ({ query }, reply) =>
    processForm(reply, {
      schema: passwordChangeSchema,
      renderForm: (form) => renderPasswordForm(reply, form),
      async submit({ password }) {
        const user = await setPassword(context, { token: query.token, password });
        if (!hasRole(user, 'admin')) return reply.redirect('/console/password-saved', 303);
        await startConsoleSession(context, reply, user);
        return redirectWithFlash(reply, '/console', 'Guardamos tu contraseña');
      },
    }),
  );

  server.get('/password-saved', (request, reply) => renderPage(reply, 'password-saved'));
}
