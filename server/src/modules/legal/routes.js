import { legalQuestionSchema } from '@lindero/domain/legal';
import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { legalAnswerSchema, sourceSchema, statuteSchema } from './schemas.js';
import { answerLegalQuestion, getSource, listStatutes } from './service.js';

export function registerLegalRoutes(server, context) {
  server.post('/chat/legal', {
    schema: {
      summary: 'Answer a question with passages of the imported statutes',
      body: legalQuestionSchema,
      response: { 200: legalAnswerSchema },
    },
    handler: ({ actor, body }) => answerLegalQuestion(context, actor, body),
  });

  server.get('/legal/sources/:id', {
    schema: {
      summary: 'Get the stored text of a cited article',
      params: idParamsSchema,
      response: { 200: sourceSchema },
    },
    handler: ({ params }) => getSource(context, params.id),
  });

  server.get('/legal/statutes', {
    schema: {
      summary: 'List the imported statutes',
      response: { 200: createPageSchema(statuteSchema) },
    },
    handler: () => listStatutes(context),
  });
}
