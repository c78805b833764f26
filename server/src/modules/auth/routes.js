import {
  loginSchema,
  magicLinkRequestSchema,
  magicLinkVerificationSchema,
  passwordResetRequestSchema,
} from '@lindero/domain/accounts';
import { z } from 'zod';
import { noContentResponse } from '../../http/schemas.js';
import { userSchema } from '../users/schemas.js';
import { SIGN_IN_RATE_LIMIT } from './attempt-limits.js';
import { sendPasswordReset } from './password-service.js';
import { createSession, endSession } from './session-service.js';
import { authenticateMagicCode, authenticatePassword, sendMagicLink } from './sign-in-service.js';

const sessionUserSchema = userSchema.pick({
  id: true,
  orgId: true,
  role: true,
  email: true,
  displayName: true,
});
const sessionSchema = z.object({ token: z.string(), user: sessionUserSchema });

export function registerSignInRoutes(server, context) {
  const config = { rateLimit: SIGN_IN_RATE_LIMIT };
  const startSession = async (user) => ({
    token: await createSession(context, user, 'phone'),
    user,
  });

  server.post('/auth/login', {
    config,
    schema: {
      summary: 'Sign in with a password',
      security: [],
      body: loginSchema,
      response: { 200: sessionSchema },
    },
    handler: async ({ body }) => startSession(await authenticatePassword(context, body)),
  });

  server.post('/auth/magic-link', {
    config,
    schema: {
      summary: 'Email a single-use link and code',
      security: [],
      body: magicLinkRequestSchema,
      response: noContentResponse,
    },
    handler: async ({ body }, reply) => {
      await sendMagicLink(context, body.email);
      return reply.status(204).send();
    },
  });

  // Mail clients do not open a custom scheme, so the emailed link is this redirect.
  server.get('/auth/magic-link/open', {
    config,
    schema: {
      summary: 'Redirect an emailed link to the app',
      security: [],
      querystring: magicLinkVerificationSchema,
    },
    handler: ({ query }, reply) =>
      reply.redirect(`lindero://sign-in?${new URLSearchParams(query)}`),
  });

  server.post('/auth/magic-link/verify', {
    config,
    schema: {
      summary: 'Sign in with an emailed code',
      security: [],
      body: magicLinkVerificationSchema,
      response: { 200: sessionSchema },
    },
    handler: async ({ body }) => startSession(await authenticateMagicCode(context, body)),
  });

  server.post('/auth/password-reset', {
    config,
    schema: {
      summary: 'Email a single-use link to set a new password',
      security: [],
      body: passwordResetRequestSchema,
      response: noContentResponse,
    },
    handler: async ({ body }, reply) => {
      await sendPasswordReset(context, body.email);
      return reply.status(204).send();
    },
  });
}

export function registerSessionRoutes(server, context) {
  server.get('/me', {
    schema: { summary: 'Get the signed-in user', response: { 200: sessionUserSchema } },
    handler: async ({ actor }) => actor,
  });

  server.post('/auth/logout', {
    schema: { summary: 'End this session', response: noContentResponse },
    handler: async ({ actor }, reply) => {
      await endSession(context, actor);
      return reply.status(204).send();
    },
  });
}
