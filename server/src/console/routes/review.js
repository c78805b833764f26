import { formatDocumentTitle } from '@lindero/domain/documents';
import { createOptionalTextSchema, idSchema } from '@lindero/domain/field-schemas';
import { formatCount } from '@lindero/domain/text';
import { z } from 'zod';
import { sendDownload } from '../../http/downloads.js';
import { createOptionalParameterSchema, idParamsSchema } from '../../http/schemas.js';
import { openOriginal } from '../../modules/documents/service.js';
import { deleteDocument } from '../../modules/documents/trash-service.js';
import { getPageImage } from '../../modules/imports/page-image-service.js';
import {
  confirmReviewItem,
  confirmSuggestions,
  getReviewItem,
  listReviewQueue,
  searchProperties,
} from '../../modules/imports/review-service.js';
import { redirectWithFlash } from '../cookies.js';
import { listQuerySchema, processForm, readCheckedValues, searchQuerySchema } from '../forms.js';
import { renderAdminPage, renderFragment } from '../rendering.js';
import { buildReviewForm, createReviewFormSchema } from '../review-form.js';
import { buildUrl } from '../template-helpers.js';

const QUEUE_URL = '/console/review';
// Long enough for the page that prefetched the image of the next document.
const PAGE_IMAGE_CACHE_CONTROL = 'private, max-age=300';

const reasonQuerySchema = z.object({
  reason: createOptionalParameterSchema(createOptionalTextSchema(500)),
});
const queueQuerySchema = listQuerySchema.extend(reasonQuerySchema.shape);
const pageParamsSchema = idParamsSchema.extend({ pageNumber: z.coerce.number().int().min(1) });
const selectionSchema = z.object({
  documentIds: z.preprocess(
    readCheckedValues,
    z.array(idSchema).min(1, 'Selecciona al menos un documento').max(500),
  ),
});

export function registerReviewRoutes(server, context) {
  registerQueueRoutes(server, context);
  registerItemRoutes(server, context);
  registerPropertySearchRoute(server, context);
  registerFileRoutes(server, context);
}

function registerQueueRoutes(server, context) {
  server.get(
    '/review',
    { schema: { querystring: queueQuerySchema } },
    async ({ actor, query }, reply) =>
      renderAdminPage(context, reply, 'review-queue', {
        ...(await listReviewQueue(context, actor, query)),
        filters: query,
      }),
  );

  server.post(
    '/review',
    { schema: { querystring: reasonQuerySchema, body: selectionSchema } },
    async ({ actor, query, body }, reply) => {
      const confirmedCount = await confirmSuggestions(context, actor, body.documentIds);
      const url = buildUrl(QUEUE_URL, query);
      const message = `Guardamos ${formatCount(confirmedCount, 'documento', 'documentos')}`;
      if (confirmedCount === body.documentIds.length) return redirectWithFlash(reply, url, message);
      const partialMessage = `${message}. Los demás ya se habían revisado o les faltan datos`;
      return redirectWithFlash(reply, url, partialMessage, 'danger');
    },
  );
}

function registerItemRoutes(server, context) {
  const options = { schema: { params: idParamsSchema, querystring: reasonQuerySchema } };
  const loadItem = ({ actor, params, query, body }) =>
    getReviewItem(context, actor, params.id, {
      reason: query.reason,
      selectedPropertyId: idSchema.catch(null).parse(body?.propertyId),
    });
  const renderItem = (reply, item, form) =>
    renderAdminPage(context, reply, 'review-item', {
      ...item,
      ...buildReviewForm(item),
      filters: reply.request.query,
      ...form,
    });

  server.get('/review/:id', options, async (request, reply) =>
    renderItem(reply, await loadItem(request)),
  );

  server.post('/review/:id', options, async (request, reply) => {
    const item = await loadItem(request);
    return processForm(reply, {
      schema: createReviewFormSchema(item.documentTypesById),
      renderForm: (form) => renderItem(reply, item, form),
      async submit(fields) {
        const document = await confirmReviewItem(context, request.actor, item.document.id, fields);
        return redirectWithFlash(
          reply,
          getFollowingUrl(item, request.query),
          describeFiling(document, item),
        );
      },
    });
  });

  server.post('/review/:id/deletion', options, async (request, reply) => {
    const item = await loadItem(request);
    await deleteDocument(context, request.actor, item.document.id);
    return redirectWithFlash(
      reply,
      getFollowingUrl(item, request.query),
      `Enviamos ${item.document.fileName} a la papelera`,
    );
  });
}

function registerPropertySearchRoute(server, context) {
  server.get(
    '/properties',
    { schema: { querystring: searchQuerySchema } },
    async ({ actor, query }, reply) =>
      renderFragment(
        reply,
        'property-options',
        await searchProperties(context, actor, query.q ?? ''),
      ),
  );
}

function registerFileRoutes(server, context) {
  server.get(
    '/documents/:id/pages/:pageNumber',
    { schema: { params: pageParamsSchema } },
    async ({ actor, params }, reply) => {
      const { mimeType, content } = await getPageImage(
        context,
        actor,
        params.id,
        params.pageNumber,
      );
      return reply
        .type(mimeType)
        .headers({ 'cache-control': PAGE_IMAGE_CACHE_CONTROL, vary: 'cookie' })
        .send(content);
    },
  );

  server.get(
    '/documents/:id/file',
    { schema: { params: idParamsSchema } },
    async ({ actor, params }, reply) =>
      sendDownload(reply, await openOriginal(context, actor, params.id)),
  );
}

/** Returns where to go once the item has left the queue. */
function getFollowingUrl({ queue }, filters) {
  return queue.nextId ? buildUrl(`${QUEUE_URL}/${queue.nextId}`, filters) : QUEUE_URL;
}

function describeFiling(document, { propertiesById, documentTypesById }) {
  const title = formatDocumentTitle(documentTypesById.get(document.typeId), document.label);
  const destination = document.isHistory ? 'el historial' : 'el expediente';
  return `Guardamos ${title} en ${destination} de ${propertiesById.get(document.propertyId).name}`;
}
