import {
  APPROVAL_STATES,
  decisionSchema,
  newApprovalSchema,
  SUBJECT_TYPES,
} from '@lindero/domain/approvals';
import { idSchema } from '@lindero/domain/field-schemas';
import { z } from 'zod';
import {
  createOptionalParameterSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../../http/schemas.js';
import { approvalSchema, approvalSummarySchema } from './schemas.js';
import {
  decideApproval,
  getApproval,
  getApprovalSummary,
  listApprovals,
  listDocumentApprovals,
  requestApproval,
  withdrawApproval,
} from './service.js';

const listQuerySchema = pageQuerySchema.extend({
  state: createOptionalParameterSchema(z.enum([...APPROVAL_STATES, 'resolved'])),
  mine: createOptionalParameterSchema(z.stringbool()),
  subjectType: createOptionalParameterSchema(z.enum(SUBJECT_TYPES)),
  subjectId: createOptionalParameterSchema(idSchema),
  propertyId: createOptionalParameterSchema(idSchema),
});

export function registerApprovalRoutes(server, context) {
  server.get('/approvals', {
    schema: {
      summary: 'List approval requests, latest first; a member gets only their own',
      querystring: listQuerySchema,
      response: { 200: createPageSchema(approvalSchema) },
    },
    handler: ({ actor, query }) => listApprovals(context, actor, query),
  });

  server.post('/approvals', {
    schema: {
      summary: 'Request the approval of a procedure, a document or an expense',
      body: newApprovalSchema,
      response: { 201: approvalSchema },
    },
    handler: async ({ actor, body }, reply) =>
      reply.status(201).send(await requestApproval(context, actor, body)),
  });

  server.get('/approvals/summary', {
    schema: {
      summary: 'Count the pending requests that the caller sees',
      response: { 200: approvalSummarySchema },
    },
    handler: ({ actor }) => getApprovalSummary(context, actor),
  });

  server.get('/approvals/:id', {
    schema: {
      summary: 'Get an approval request',
      params: idParamsSchema,
      response: { 200: approvalSchema },
    },
    handler: ({ actor, params }) => getApproval(context, actor, params.id),
  });

  server.post('/approvals/:id/decision', {
    config: { minimumRole: 'approver' },
    schema: {
      summary: 'Approve or reject a request',
      params: idParamsSchema,
      body: decisionSchema,
      response: { 200: approvalSchema },
    },
    handler: ({ actor, params, body }) => decideApproval(context, actor, params.id, body),
  });

  server.post('/approvals/:id/withdrawal', {
    schema: {
      summary: 'Withdraw a pending request',
      params: idParamsSchema,
      response: { 200: approvalSchema },
    },
    handler: ({ actor, params }) => withdrawApproval(context, actor, params.id),
  });

  server.get('/documents/:id/approvals', {
    schema: {
      summary: "List a document's approval requests, latest first",
      params: idParamsSchema,
      response: { 200: createPageSchema(approvalSchema) },
    },
    handler: async ({ actor, params }) => ({
      items: await listDocumentApprovals(context, actor, params.id),
      nextCursor: null,
    }),
  });
}
