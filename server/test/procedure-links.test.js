import {
  createAdmin,
  createFiledDocument,
  createProperty,
  getTypeId,
} from '@lindero/dev/testing/fixtures';
import {
  createProcedure,
  getProcedure,
  transitionProcedure,
} from '@lindero/dev/testing/workflow-fixtures';
import { beforeEach, describe, expect, test } from 'vitest';
import { purgeTrash } from '../src/modules/documents/trash-service.js';
import { MS_PER_DAY, setUpServer } from './set-up-server.js';

const server = await setUpServer();
const admin = await createAdmin(server);
let propertyId;
let procedure;
let path;

beforeEach(async () => {
  ({ id: propertyId } = await createProperty(admin));
  procedure = await createProcedure(admin, { propertyId });
  path = `/procedures/${procedure.id}`;
});

describe('linked documents', () => {
  let document;

  beforeEach(async () => {
    document = await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
    await admin.patch(path, { documentIds: [document.id] });
  });

  test('a document of another property is rejected', async () => {
    const otherProperty = await createProperty(admin);
    const { id } = await createFiledDocument(admin, {
      propertyId: otherProperty.id,
      typeKey: 'escritura',
    });

    const response = await admin.patch(path, { documentIds: [id] });

    expect(response.status).toBe(400);
  });

  test('a new version joins the open procedure of the one that it replaces', async () => {
    const replacement = await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });

    expect((await getProcedure(admin, procedure.id)).documentIds).toContain(replacement.id);
  });

  test('a new version leaves the procedure when its type is corrected', async () => {
    const replacement = await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
    const typeId = await getTypeId(admin, 'avaluo');

    await admin.post(`/documents/${replacement.id}/confirm`, { typeId });

    expect((await getProcedure(admin, procedure.id)).documentIds).toEqual([document.id]);
  });

  test('a document that a user linked stays linked when its type is corrected', async () => {
    const typeId = await getTypeId(admin, 'avaluo');

    await admin.post(`/documents/${document.id}/confirm`, { typeId });

    expect((await getProcedure(admin, procedure.id)).documentIds).toEqual([document.id]);
  });

  test('a document that moves to another property is unlinked', async () => {
    const otherProperty = await createProperty(admin);

    await admin.post(`/documents/${document.id}/confirm`, { propertyId: otherProperty.id });

    expect((await getProcedure(admin, procedure.id)).documentIds).toEqual([]);
  });

  test('purging a document sends its procedure through the change feed', async () => {
    await admin.delete(`/documents/${document.id}`);
    const { cursor } = (await admin.get('/sync')).body;
    server.clock.advanceTime(31 * MS_PER_DAY);

    await purgeTrash(server.context);

    const { body } = await admin.get(`/sync?cursor=${cursor}`);
    expect(body.procedures).toMatchObject([{ id: procedure.id, documentIds: [] }]);
  });
});

describe('a concluded renewal', () => {
  const fileLicence = () =>
    createFiledDocument(admin, { propertyId, typeKey: 'licencia_funcionamiento' });
  const listLinkedIds = async () => (await getProcedure(admin, procedure.id)).documentIds;

  beforeEach(async () => {
    await admin.patch(path, { kind: 'renovacion', documentIds: [(await fileLicence()).id] });
    await transitionProcedure(admin, procedure.id, 'en_proceso');
    await transitionProcedure(admin, procedure.id, 'concluido');
  });

  test('is linked to the version that is filed next', async () => {
    const { id } = await fileLicence();

    expect(await listLinkedIds()).toContain(id);
  });

  test('is not linked to the version after that one', async () => {
    await fileLicence();

    const { id } = await fileLicence();

    expect(await listLinkedIds()).not.toContain(id);
  });

  test('is linked to the version that replaces a deleted upload', async () => {
    await admin.delete(`/documents/${(await fileLicence()).id}`);

    const { id } = await fileLicence();

    expect(await listLinkedIds()).toContain(id);
  });
});
