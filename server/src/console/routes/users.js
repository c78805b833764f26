import { newUserSchema, userChangesSchema } from '@lindero/domain/accounts';
import { idSchema } from '@lindero/domain/field-schemas';
import { normalizeText } from '@lindero/domain/text';
import { z } from 'zod';
import { RequestError } from '../../errors.js';
import { createOptionalParameterSchema, idParamsSchema } from '../../http/schemas.js';
import {
  deactivateUser,
  editUser,
  getAccountDetail,
  inviteUser,
  listAccounts,
  reactivateUser,
} from '../../modules/users/account-service.js';
import { createUser } from '../../modules/users/service.js';
import { redirectWithFlash } from '../cookies.js';
import { processForm, searchQuerySchema } from '../forms.js';
import { renderAdminPage } from '../rendering.js';

const LIST_URL = '/console/users';
const USER_OPTIONS = { schema: { params: idParamsSchema } };

const deactivationSchema = z.object({ successorId: createOptionalParameterSchema(idSchema) });

export function registerUserRoutes(server, context) {
  server.get(
    '/users',
    { schema: { querystring: searchQuerySchema } },
    async ({ actor, query }, reply) => {
      const accounts = await listAccounts(context, actor);
      const searchText = normalizeText(query.q ?? '');
      const activeCount = accounts.filter(({ active }) => active).length;
      return renderAdminPage(context, reply, 'users', {
        values: query,
        activeCount,
        inactiveCount: accounts.length - activeCount,
        accounts: accounts.filter(({ displayName, email }) =>
          normalizeText(`${displayName} ${email}`).includes(searchText),
        ),
      });
    },
  );
  registerInvitationRoutes(server, context);
  registerAccountRoutes(server, context);
}

function registerInvitationRoutes(server, context) {
  /** The account stays when its mail fails, and the list offers to send it again. */
  async function sendInvitationAndRedirect(reply, user) {
    try {
      await inviteUser(context, reply.request.actor, user.id);
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      reply.log.warn({ err: error }, 'Invitation not sent');
      const message = `${user.displayName} ya tiene cuenta, pero falta su invitación. ${error.message}`;
      return redirectWithFlash(reply, LIST_URL, message, 'danger');
    }
    return redirectWithFlash(reply, LIST_URL, `Enviamos la invitación a ${user.email}`);
  }

  server.get('/users/new', (request, reply) =>
    renderAdminPage(context, reply, 'user-invitation', { values: { role: 'member' } }),
  );

  server.post('/users/new', ({ actor }, reply) =>
    processForm(reply, {
      schema: newUserSchema,
      renderForm: (form) => renderAdminPage(context, reply, 'user-invitation', form),
      submit: async (fields) =>
        sendInvitationAndRedirect(reply, await createUser(context, actor, fields)),
    }),
  );

  server.post('/users/:id/invitation', USER_OPTIONS, async ({ actor, params }, reply) => {
    const { account } = await getAccountDetail(context, actor, params.id);
    return sendInvitationAndRedirect(reply, account);
  });
}

function registerAccountRoutes(server, context) {
  async function renderAccountPage(reply, pageName, form) {
    const { actor, params } = reply.request;
    const detail = await getAccountDetail(context, actor, params.id);
    return renderAdminPage(context, reply, pageName, {
      ...detail,
      values: detail.account,
      ...form,
    });
  }

  server.get('/users/:id', USER_OPTIONS, (request, reply) => renderAccountPage(reply, 'user'));

  server.post('/users/:id', USER_OPTIONS, ({ actor, params }, reply) =>
    processForm(reply, {
      schema: userChangesSchema,
      renderForm: (form) => renderAccountPage(reply, 'user', form),
      async submit(fields) {
        const user = await editUser(context, actor, params.id, fields);
        return redirectWithFlash(reply, LIST_URL, `Guardamos la cuenta de ${user.displayName}`);
      },
    }),
  );

  server.get('/users/:id/deactivation', USER_OPTIONS, (request, reply) =>
    renderAccountPage(reply, 'user-deactivation'),
  );

  server.post('/users/:id/deactivation', USER_OPTIONS, ({ actor, params }, reply) =>
    processForm(reply, {
      schema: deactivationSchema,
      renderForm: (form) => renderAccountPage(reply, 'user-deactivation', form),
      async submit(fields) {
        const user = await deactivateUser(context, actor, params.id, fields);
        return redirectWithFlash(reply, LIST_URL, `Desactivamos la cuenta de ${user.displayName}`);
      },
    }),
  );

  server.post('/users/:id/reactivation', USER_OPTIONS, async ({ actor, params }, reply) => {
    const user = await reactivateUser(context, actor, params.id);
    return redirectWithFlash(reply, LIST_URL, `Reactivamos la cuenta de ${user.displayName}`);
  });
}
