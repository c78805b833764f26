/** Walks every registered route, so a new one is covered unless a list below names it. */
import { createApiClient } from '@lindero/dev/testing/api-client';
import { createConsoleClient, signInToConsole } from '@lindero/dev/testing/console-client';
import { createColleague, sendUpload } from '@lindero/dev/testing/fixtures';
import { buildPath, collectRoutes } from '@lindero/dev/testing/route-table';
import { describe, expect, test } from 'vitest';
import { setUpServer } from '../set-up-server.js';
import { listIdFields, sendRouteRequest } from './route-requests.js';
import { createTenant } from './tenant.js';

const PUBLIC_API_ROUTES = [
  'GET /openapi.json',
  'GET /health',
  'POST /auth/login',
  'POST /auth/magic-link',
  'GET /auth/magic-link/open',
  'POST /auth/magic-link/verify',
  'POST /auth/password-reset',
];
const PUBLIC_CONSOLE_URL_PATTERN =
  /^\/console\/?(\*|assets\/\*|forgot-password|set-password|password-saved|sign-out)?$/;

const FORBIDDEN_TO_APPROVERS = [
  'PATCH /organization',
  'POST /document-types',
  'PATCH /document-types/:id',
  'POST /properties',
  'PATCH /properties/:id',
  'PUT /properties/:id/slots/:typeId',
  'DELETE /properties/:id/slots/:typeId',
  // These are forbidden because the rows belong to someone else.
  'DELETE /documents/:id',
  'DELETE /reviews/:id',
  'POST /approvals/:id/withdrawal',
];
const FORBIDDEN_TO_MEMBERS = [
  ...FORBIDDEN_TO_APPROVERS,
  'POST /approvals/:id/decision',
  'PATCH /procedures/:id',
  'POST /procedures/:id/transitions',
  'POST /procedures/:id/expenses',
  'DELETE /procedures/:id/expenses/:expenseId',
  'POST /approvals',
];

const { server, routes } = await collectRoutes(setUpServer);
const apiRoutes = routes.filter(({ url }) => !/^\/(console|test)/.test(url));
const sessionRoutes = apiRoutes.filter(
  ({ name }) => ![...PUBLIC_API_ROUTES, 'POST /auth/logout'].includes(name),
);
const consoleRoutes = routes.filter(
  ({ url }) => url.startsWith('/console') && !PUBLIC_CONSOLE_URL_PATTERN.test(url),
);
const hasIdInPath = ({ url }) => url.includes('/:id');
const tenant = await createTenant(server);

/** Returns the names of the `walkedRoutes` whose response satisfies `isMatch`. */
async function findRoutes(walkedRoutes, sendRequest, isMatch) {
  const names = [];
  for (const route of walkedRoutes) {
    if (isMatch(await sendRequest(route))) names.push(route.name);
  }
  return names.sort();
}

function updateUser({ user }, values) {
  return server.context.database.directory
    .updateTable('users')
    .set(values)
    .where('id', '=', user.id)
    .execute();
}

describe('the API', () => {
  const findAdmittingRoutes = (client) =>
    findRoutes(
      apiRoutes,
      (route) => sendRouteRequest(client, route, tenant.ids),
      ({ status }) => status !== 401,
    );

  test('admits an anonymous caller only to the public routes', async () => {
    expect(await findAdmittingRoutes(createApiClient(server))).toEqual(
      PUBLIC_API_ROUTES.toSorted(),
    );
  });

  test('admits a deactivated user only to the public routes', async () => {
    const colleague = await createColleague(tenant.admin, 'admin');
    await updateUser(colleague, { active: false });

    expect(await findAdmittingRoutes(colleague)).toEqual(PUBLIC_API_ROUTES.toSorted());
  });

  test.each([
    ['member', FORBIDDEN_TO_MEMBERS],
    ['approver', FORBIDDEN_TO_APPROVERS],
    ['admin', []],
  ])('forbids the role %s exactly its listed routes', async (role, expected) => {
    const { admin, ids } = await createTenant(server);
    const client = await createColleague(admin, role);

    const names = await findRoutes(
      sessionRoutes,
      (route) => sendRouteRequest(client, route, ids),
      ({ status }) => status === 403,
    );

    expect(names).toEqual(expected.toSorted());
  });
});

describe("another organization's admin", async () => {
  const outsider = await createTenant(server);

  test('gets 404 for a foreign id in any path', async () => {
    const names = await findRoutes(
      sessionRoutes.filter(hasIdInPath),
      (route) => sendRouteRequest(outsider.admin, route, tenant.ids),
      ({ status }) => status !== 404,
    );

    expect(names).toEqual([]);
  });

  const idFields = sessionRoutes.flatMap((route) =>
    listIdFields(route).map((field) => [field, route.name, route]),
  );

  test.each(idFields)(
    'gets 404 or an empty list for a foreign %s in %s',
    async (field, name, route) => {
      const { status, body } = await sendRouteRequest(outsider.admin, route, outsider.ids, {
        [field]: tenant.ids,
      });

      expect(body.items ?? status).toBeOneOf([[], 404]);
    },
  );

  test.each(['propertyId', 'typeId'])('gets 404 for a foreign %s in an upload', async (field) => {
    expect((await sendUpload(outsider.admin, { [field]: tenant.ids[field] })).status).toBe(404);
  });

  test('finds no foreign id in any list', async () => {
    const listRoutes = sessionRoutes.filter(
      (route) => route.method === 'GET' && !hasIdInPath(route),
    );
    const hasForeignId = ({ body }) =>
      Object.values(tenant.ids).some((id) => JSON.stringify(body).includes(id));

    expect(
      await findRoutes(listRoutes, ({ url }) => outsider.admin.get(url), hasForeignId),
    ).toEqual([]);
  });

  test('opens no console page of a foreign id', async () => {
    const client = await signInToConsole(outsider.admin);
    const pageRoutes = consoleRoutes.filter(
      (route) => route.method === 'GET' && hasIdInPath(route),
    );

    expect(
      await findRoutes(
        pageRoutes,
        (route) => client.get(buildPath(route, tenant.ids).replace('/console', '')),
        ({ status }) => status < 400,
      ),
    ).toEqual([]);
  });
});

describe('the console', () => {
  function findAdmittingRoutes(client) {
    const sendRequest = (route) =>
      client[route.method.toLowerCase()](buildPath(route, tenant.ids).replace('/console', ''));
    const isAdmitted = ({ status, headers }) =>
      ![401, 403].includes(status) && headers.get('location')?.split('?')[0] !== '/console';
    return findRoutes(consoleRoutes, sendRequest, isAdmitted);
  }

  test('admits an anonymous caller to no admin route', async () => {
    const client = createConsoleClient(server.baseUrl);
    await client.get('');

    expect(await findAdmittingRoutes(client)).toEqual([]);
  });

  test.each([{ active: false }, { role: 'approver' }, { role: 'member' }])(
    'admits to no admin route a signed-in admin who became %j',
    async (values) => {
      const colleague = await createColleague(tenant.admin, 'admin');
      const client = await signInToConsole(colleague);
      await updateUser(colleague, values);

      expect(await findAdmittingRoutes(client)).toEqual([]);
    },
  );
});
