import { createPageSchema } from '../../http/schemas.js';
import { userSchema } from './schemas.js';
import { listUsers } from './service.js';

export function registerUserRoutes(server, context) {
  server.get('/users', {
    schema: {
      summary: "List the organization's users",
      response: { 200: createPageSchema(userSchema) },
    },
    handler: async ({ actor }) => ({ items: await listUsers(context, actor), nextCursor: null }),
  });
}
