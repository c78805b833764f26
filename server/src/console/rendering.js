import { fileURLToPath } from 'node:url';
import view from '@fastify/view';
import { Eta } from 'eta';
import { countReviewDocuments } from '../modules/imports/review-repository.js';
import { fetchOrganization } from '../modules/organizations/repository.js';
import { consumeFlash, generateCsrfToken } from './cookies.js';
import * as templateHelpers from './template-helpers.js';

export function registerViews(server) {
  return server.register(view, {
    engine: { eta: new Eta({ autoTrim: false }) },
    root: fileURLToPath(new URL('templates', import.meta.url)),
    defaultContext: { ...templateHelpers, values: {}, errors: {} },
    production: true,
  });
}

/** Whether assets/http.js sent the request, and so expects an error as JSON. */
export function isScriptRequest(request) {
  return 'csrf-token' in request.headers;
}

export function renderPage(reply, pageName, data) {
  return reply.viewAsync(`pages/${pageName}`, {
    csrfToken: generateCsrfToken(reply),
    flash: consumeFlash(reply),
    ...data,
  });
}

/** Like `renderPage`, with the data that the navigation shows. */
export async function renderAdminPage({ database }, reply, pageName, data) {
  const { actor } = reply.request;
  const navigationData = await database.withOrgReadTransaction(
    actor.orgId,
    async (transaction) => ({
      organization: await fetchOrganization(transaction, actor.orgId),
      reviewCount: await countReviewDocuments(transaction, actor.orgId),
    }),
  );
  return renderPage(reply, pageName, { actor, ...navigationData, ...data });
}

/** Renders HTML that a script inserts into its page. */
export function renderFragment(reply, fragmentName, data) {
  return reply.viewAsync(`fragments/${fragmentName}`, data);
}
