import { z } from 'zod';
import { RequestError } from '../errors.js';
import { registerAlertRoutes } from '../modules/alerts/routes.js';
import { registerApprovalRoutes } from '../modules/approvals/routes.js';
import { registerAssistantRoutes } from '../modules/assistant/routes.js';
import { registerAuditRoutes } from '../modules/audit/routes.js';
import { createAuthenticationHook } from '../modules/auth/authentication-hook.js';
import { registerSessionRoutes, registerSignInRoutes } from '../modules/auth/routes.js';
import { registerChatHistoryRoutes } from '../modules/chat/routes.js';
import { registerDocumentTypeRoutes } from '../modules/document-types/routes.js';
import { registerDocumentFileRoutes } from '../modules/documents/file-routes.js';
import { registerDocumentRoutes } from '../modules/documents/routes.js';
import { registerLegalRoutes } from '../modules/legal/routes.js';
import { registerOrganizationRoutes } from '../modules/organizations/routes.js';
import { registerProcedureRoutes } from '../modules/procedures/routes.js';
import { registerPropertyRoutes } from '../modules/properties/routes.js';
import { registerReportRoutes } from '../modules/reports/routes.js';
import { registerReviewRoutes } from '../modules/reviews/routes.js';
import { registerSyncRoutes } from '../modules/sync/routes.js';
import { registerUserRoutes } from '../modules/users/routes.js';

export async function registerApiRoutes(server, { context }) {
  registerHealthRoute(server, context);
  registerSignInRoutes(server, context);
  await server.register(registerAuthenticatedRoutes, { context });
}

async function registerAuthenticatedRoutes(server, { context }) {
  server.addHook('onRequest', createAuthenticationHook(context));
  registerSessionRoutes(server, context);
  registerOrganizationRoutes(server, context);
  registerUserRoutes(server, context);
  registerDocumentTypeRoutes(server, context);
  registerPropertyRoutes(server, context);
  registerDocumentRoutes(server, context);
  registerDocumentFileRoutes(server, context);
  registerProcedureRoutes(server, context);
  registerApprovalRoutes(server, context);
  registerAlertRoutes(server, context);
  registerReviewRoutes(server, context);
  registerReportRoutes(server, context);
  registerAssistantRoutes(server, context);
  registerLegalRoutes(server, context);
  registerAuditRoutes(server, context);
  registerSyncRoutes(server, context);
  registerChatHistoryRoutes(server, context);
}

function registerHealthRoute(server, context) {
  server.get('/health', {
    schema: {
      summary: 'Check that the database answers',
      security: [],
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    handler: async () => {
      try {
        await context.database.checkConnection();
      } catch (error) {
        throw new RequestError(503, 'unavailable', 'El servicio no está disponible', {
          cause: error,
        });
      }
      return { status: 'ok' };
    },
  });
}
