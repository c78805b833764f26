import { fileURLToPath } from 'node:url';
import { createRequire } from 'node:module';
import path from 'node:path';
import formBody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import { convertToRequestError, handleError, handleUnknownRoute } from '../http/error-handler.js';
import { createTaskPool } from '../modules/imports/task-pool.js';
import { registerCookies } from './cookies.js';
import { isScriptRequest, registerViews, renderAdminPage, renderPage } from './rendering.js';
import { registerActivityRoutes } from './routes/activity.js';
import { registerBulkUploadRoutes } from './routes/bulk-upload.js';
import { registerDocumentTypeRoutes } from './routes/document-types.js';
import { registerExportRoutes } from './routes/export.js';
import { registerHomeRoute } from './routes/home.js';
import { registerPasswordRoutes } from './routes/passwords.js';
import { registerPropertyImportRoutes } from './routes/property-import.js';
import { registerReviewRoutes } from './routes/review.js';
import { registerSignInRoutes } from './routes/sign-in.js';
import { registerUserRoutes } from './routes/users.js';
import { createSessionHook, requireAdmin } from './session.js';

const STALE_FORM_MESSAGE = 'El formulario venció. Ábrelo de nuevo';
const ASSET_DIRECTORY = fileURLToPath(new URL('assets', import.meta.url));
const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('inter-ui/web-latin/Inter-Regular-subset.woff2'),
);

/** Register with the prefix `/console`. */
export async function registerConsole(server, { context: serverContext }) {
  const context = { ...serverContext, taskPool: createTaskPool(serverContext.clock) };
  server.addHook('onClose', () => context.taskPool.close());
  await server.register(staticFiles, {
    root: [ASSET_DIRECTORY, FONT_DIRECTORY],
    prefix: '/assets/',
  });
  await server.register(registerPages, { context });
}

async function registerPages(server, { context }) {
  await server.register(formBody);
  await registerCookies(server, context.config);
  await registerViews(server);
  server.addHook('onRequest', createSessionHook(context));
  server.setErrorHandler((error, request, reply) => handlePageError(context, error, reply));

  registerHomeRoute(server, context);
  registerSignInRoutes(server, context);
  registerPasswordRoutes(server, context);
  await server.register(registerAdminPages, { context });
  server.get('/*', handleUnknownRoute);
}

async function registerAdminPages(server, { context }) {
  server.addHook('onRequest', requireAdmin);
  registerUserRoutes(server, context);
  registerDocumentTypeRoutes(server, context);
  registerPropertyImportRoutes(server, context);
  registerBulkUploadRoutes(server, context);
  registerReviewRoutes(server, context);
  registerActivityRoutes(server, context);
  registerExportRoutes(server, context);
}

function handlePageError(context, error, reply) {
  const { request } = reply;
  if (isScriptRequest(request)) return handleError(error, request, reply);
  const { statusCode, code, message } = convertToRequestError(error);
  const isStaleForm = String(error.code).startsWith('FST_CSRF');
  const data = { statusCode, code, message: isStaleForm ? STALE_FORM_MESSAGE : message };
  // A download that fails before its first byte has already set these headers.
  reply.status(statusCode).removeHeader('content-disposition').removeHeader('content-type');

  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  // The navigation reads the database, which can be the cause of a server error.
  const hasNavigation = request.actor && statusCode < 500;
  return hasNavigation
    ? renderAdminPage(context, reply, 'error', data)
    : renderPage(reply, 'error', data);
}
