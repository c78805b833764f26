import { CHAT_CHANNELS } from '@lindero/domain/chat';
import { createPageSchema, noContentResponse, pageQuerySchema } from '../../http/schemas.js';
import { chatMessageSchema } from './schemas.js';
import { clearHistory, listMessages } from './service.js';

export function registerChatHistoryRoutes(server, context) {
  for (const channel of CHAT_CHANNELS) {
    server.get(`/chat/${channel}`, {
      schema: {
        summary: "List the caller's messages, newest first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(chatMessageSchema) },
      },
      handler: ({ actor, query }) => listMessages(context, actor, channel, query),
    });

    server.delete(`/chat/${channel}`, {
      schema: { summary: "Clear the caller's history", response: noContentResponse },
      handler: async ({ actor }, reply) => {
        await clearHistory(context, actor, channel);
        return reply.status(204).send();
      },
    });
  }
}
