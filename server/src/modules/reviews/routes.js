import { idSchema } from '@lindero/domain/field-schemas';
import {
  newReviewItemSchema,
  newReviewSchema,
  reviewChangesSchema,
  reviewItemChangesSchema,
} from '@lindero/domain/reviews';
import { acceptClientId } from '../../client-ids.js';
import {
  createOptionalParameterSchema,
  createPageQuerySchema,
  createPageSchema,
  idParamsSchema,
  noContentResponse,
} from '../../http/schemas.js';
import { reviewSchema } from './schemas.js';
import {
  addReviewItem,
  createReview,
  editReview,
  editReviewItem,
  getReview,
  listReviews,
  removeReview,
  removeReviewItem,
} from './service.js';

const itemParamsSchema = idParamsSchema.extend({ itemId: idSchema });

export function registerReviewRoutes(server, context) {
  server.get('/reviews', {
    schema: {
      summary: 'List the due diligence reviews of the active properties, newest first',
      // Each review comes with its items, so a page holds fewer than usual.
      querystring: createPageQuerySchema(30).extend({
        propertyId: createOptionalParameterSchema(idSchema),
      }),
      response: { 200: createPageSchema(reviewSchema) },
    },
    handler: ({ actor, query }) => listReviews(context, actor, query),
  });

  server.post('/reviews', {
    schema: {
      summary: 'Create a review from a checklist, from its own items or empty',
      body: acceptClientId(newReviewSchema),
      response: { 201: reviewSchema },
    },
    handler: async ({ actor, body }, reply) =>
      reply.status(201).send(await createReview(context, actor, body)),
  });

  server.get('/reviews/:id', {
    schema: { summary: 'Get a review', params: idParamsSchema, response: { 200: reviewSchema } },
    handler: ({ actor, params }) => getReview(context, actor, params.id),
  });

  server.patch('/reviews/:id', {
    schema: {
      summary: 'Rename a review or change its due date',
      params: idParamsSchema,
      body: reviewChangesSchema,
      response: { 200: reviewSchema },
    },
    handler: ({ actor, params, body }) => editReview(context, actor, params.id, body),
  });

  server.delete('/reviews/:id', {
    schema: {
      summary: 'Delete a review, as its creator or an admin',
      params: idParamsSchema,
      response: noContentResponse,
    },
    handler: async ({ actor, params }, reply) => {
      await removeReview(context, actor, params.id);
      return reply.status(204).send();
    },
  });

  registerItemRoutes(server, context);
}

function registerItemRoutes(server, context) {
  server.post('/reviews/:id/items', {
    schema: {
      summary: 'Add an item to the end of a review',
      params: idParamsSchema,
      body: acceptClientId(newReviewItemSchema),
      response: { 201: reviewSchema },
    },
    handler: async ({ actor, params, body }, reply) =>
      reply.status(201).send(await addReviewItem(context, actor, params.id, body)),
  });

  server.patch('/reviews/:id/items/:itemId', {
    schema: {
      summary: 'Tick, untick, rename, link or unlink one item',
      params: itemParamsSchema,
      body: reviewItemChangesSchema,
      response: { 200: reviewSchema },
    },
    handler: ({ actor, params, body }) =>
      editReviewItem(context, actor, { reviewId: params.id, itemId: params.itemId, fields: body }),
  });

  server.delete('/reviews/:id/items/:itemId', {
    schema: {
      summary: 'Remove one item',
      params: itemParamsSchema,
      response: { 200: reviewSchema },
    },
    handler: ({ actor, params }) =>
      removeReviewItem(context, actor, { reviewId: params.id, itemId: params.itemId }),
  });
}
