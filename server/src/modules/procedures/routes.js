import { idSchema } from '@lindero/domain/field-schemas';
import {
  newCommentSchema,
  newExpenseSchema,
  newProcedureSchema,
  PROCEDURE_STAGES,
  procedureChangesSchema,
  transitionSchema,
} from '@lindero/domain/procedures';
import { z } from 'zod';
import { acceptClientId } from '../../client-ids.js';
import {
  createOptionalParameterSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../../http/schemas.js';
import { addComment } from './comment-service.js';
import { addExpense, removeExpense } from './expense-service.js';
import { procedureDetailSchema, procedureSchema } from './schemas.js';
import {
  createProcedure,
  editProcedure,
  getProcedure,
  listProcedures,
  transitionProcedure,
} from './service.js';

const listQuerySchema = pageQuerySchema.extend({
  propertyId: createOptionalParameterSchema(idSchema),
  ownerId: createOptionalParameterSchema(idSchema),
  stage: createOptionalParameterSchema(z.enum(PROCEDURE_STAGES)),
  open: createOptionalParameterSchema(z.stringbool()),
  overdue: createOptionalParameterSchema(z.stringbool()),
});

export function registerProcedureRoutes(server, context) {
  server.get('/procedures', {
    schema: {
      summary: 'List procedures by due date',
      querystring: listQuerySchema,
      response: { 200: createPageSchema(procedureSchema) },
    },
    handler: ({ actor, query }) => listProcedures(context, actor, query),
  });

  server.post('/procedures', {
    schema: {
      summary: 'Create a procedure in the stage borrador',
      body: acceptClientId(newProcedureSchema),
      response: { 201: procedureDetailSchema },
    },
    handler: async ({ actor, body }, reply) =>
      reply.status(201).send(await createProcedure(context, actor, body)),
  });

  server.get('/procedures/:id', {
    schema: {
      summary: 'Get a procedure with its timeline, expenses, comments and latest request',
      params: idParamsSchema,
      response: { 200: procedureDetailSchema },
    },
    handler: ({ actor, params }) => getProcedure(context, actor, params.id),
  });

  server.patch('/procedures/:id', {
    schema: {
      summary: 'Edit a procedure or its linked documents',
      params: idParamsSchema,
      body: procedureChangesSchema,
      response: { 200: procedureDetailSchema },
    },
    handler: ({ actor, params, body }) => editProcedure(context, actor, params.id, body),
  });

  server.post('/procedures/:id/transitions', {
    schema: {
      summary: 'Move a procedure to another stage',
      params: idParamsSchema,
      body: transitionSchema,
      response: { 200: procedureDetailSchema },
    },
    handler: ({ actor, params, body }) => transitionProcedure(context, actor, params.id, body),
  });

  server.post('/procedures/:id/comments', {
    schema: {
      summary: 'Comment on a procedure',
      params: idParamsSchema,
      body: acceptClientId(newCommentSchema),
      response: { 201: procedureDetailSchema },
    },
    handler: async ({ actor, params, body }, reply) =>
      reply.status(201).send(await addComment(context, actor, params.id, body)),
  });

  server.post('/procedures/:id/expenses', {
    schema: {
      summary: 'Add an expense to a procedure',
      params: idParamsSchema,
      body: acceptClientId(newExpenseSchema),
      response: { 201: procedureDetailSchema },
    },
    handler: async ({ actor, params, body }, reply) =>
      reply.status(201).send(await addExpense(context, actor, params.id, body)),
  });

  server.delete('/procedures/:id/expenses/:expenseId', {
    schema: {
      summary: 'Delete an expense that is neither approved nor awaiting approval',
      params: idParamsSchema.extend({ expenseId: idSchema }),
      response: { 200: procedureDetailSchema },
    },
    handler: ({ actor, params }) =>
      removeExpense(context, actor, { procedureId: params.id, expenseId: params.expenseId }),
  });
}
