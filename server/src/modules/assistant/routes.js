import { questionSchema } from '@lindero/domain/chat';
import { z } from 'zod';
import { createPageSchema } from '../../http/schemas.js';
import { chatMessageSchema } from '../chat/schemas.js';
import { answerQuestion, listExampleQuestions } from './service.js';

export function registerAssistantRoutes(server, context) {
  server.post('/chat/copilot', {
    schema: {
      summary: 'Ask the assistant about the portfolio',
      body: questionSchema,
      response: { 200: chatMessageSchema },
    },
    handler: ({ actor, body }) => answerQuestion(context, actor, body.text),
  });

  server.get('/chat/copilot/examples', {
    schema: {
      summary: "List example questions about the organization's own data",
      response: { 200: createPageSchema(z.string()) },
    },
    handler: ({ actor }) => listExampleQuestions(context, actor),
  });
}
