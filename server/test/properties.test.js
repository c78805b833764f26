import {
  createAdmin,
  createFiledDocument,
  createProperty,
  getTypeId,
  PROPERTY_FIELDS,
} from '@lindero/dev/testing/fixtures';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

describe('creating a property', () => {
  test('starts with every required slot as faltante', async () => {
    const property = await createProperty(admin, { type: 'terreno' });

    expect(property.statusCounts).toEqual({ vigente: 0, por_vencer: 0, vencido: 0, faltante: 3 });
  });

  test('stores the full name of an abbreviated state', async () => {
    const property = await createProperty(admin, { state: 'cdmx' });

    expect(property.state).toBe('Ciudad de México');
  });

  test('rejects a postal code that does not have five digits', async () => {
    const response = await admin.post('/properties', { ...PROPERTY_FIELDS, postalCode: '451' });

    expect(response).toMatchObject({
      status: 400,
      body: { message: 'El código postal tiene 5 dígitos' },
    });
  });
});

describe('reading properties', () => {
  test('counts each required slot by its status', async () => {
    const { id: propertyId } = await createProperty(admin);
    await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
    await createFiledDocument(admin, { propertyId, typeKey: 'predial', expiresOn: '2027-01-07' });
    await createFiledDocument(admin, {
      propertyId,
      typeKey: 'poliza_seguro',
      expiresOn: '2027-01-08',
    });

    const { body } = await admin.get(`/properties/${propertyId}`);

    expect(body.statusCounts).toEqual({ vigente: 1, por_vencer: 1, vencido: 1, faltante: 3 });
  });
});

describe('a page cursor', () => {
  let firstPage;

  beforeEach(async () => {
    for (const name of ['C', 'A', 'B']) await createProperty(admin, { name });
    firstPage = (await admin.get('/properties?limit=2')).body;
  });

  test('continues the list', async () => {
    const { body } = await admin.get(`/properties?cursor=${firstPage.nextCursor}`);

    expect(body).toMatchObject({ items: [{ name: 'C' }], nextCursor: null });
  });

  test('skips nothing after its property is renamed', async () => {
    await admin.patch(`/properties/${firstPage.items.at(-1).id}`, { name: 'D' });

    const { body } = await admin.get(`/properties?cursor=${firstPage.nextCursor}`);

    expect(body.items).toMatchObject([{ name: 'C' }, { name: 'D' }]);
  });

  test('gets 400 when it is truncated', async () => {
    expect(
      (await admin.get(`/properties?cursor=${firstPage.nextCursor.slice(0, 20)}`)).status,
    ).toBe(400);
  });

  test('gets 400 from a list with another order', async () => {
    expect((await admin.get(`/documents?cursor=${firstPage.nextCursor}`)).status).toBe(400);
  });
});

describe('editing a property', () => {
  test('keeps the omitted fields', async () => {
    const property = await createProperty(admin, { cadastralKey: '120-045' });

    const { body } = await admin.patch(`/properties/${property.id}`, { name: 'Torre Niza' });

    expect(body).toMatchObject({ name: 'Torre Niza', cadastralKey: '120-045' });
  });

  test('adds an event to its activity', async () => {
    const property = await createProperty(admin);
    await admin.patch(`/properties/${property.id}`, { name: 'Torre Niza' });

    const { body } = await admin.get(`/properties/${property.id}/activity`);

    expect(body.items[0]).toMatchObject({
      actorName: 'Mariana Ríos',
      summary: 'Editó el inmueble Torre Niza',
    });
  });
});

describe('an archived property', () => {
  let path;

  beforeEach(async () => {
    path = `/properties/${(await createProperty(admin)).id}`;
    await admin.patch(path, { archived: true });
  });

  test('is absent from the list', async () => {
    const { body } = await admin.get('/properties');

    expect(body.items).toEqual([]);
  });

  test('is read-only', async () => {
    const response = await admin.patch(path, { name: 'Torre Niza' });

    expect(response).toMatchObject({ status: 409, body: { code: 'property_archived' } });
  });

  test('returns to the list once restored', async () => {
    await admin.patch(path, { archived: false });

    const { body } = await admin.get('/properties');

    expect(body.items).toHaveLength(1);
  });
});

describe('a slot override', () => {
  async function createSlotPath(typeKey) {
    const property = await createProperty(admin, { type: 'terreno' });
    return `/properties/${property.id}/slots/${await getTypeId(admin, typeKey)}`;
  }

  test('removes a slot marked "No aplica" from the counters', async () => {
    const { body } = await admin.put(await createSlotPath('uso_suelo'), {
      isRequired: false,
      reason: 'Predio rústico',
    });

    expect(body.statusCounts.faltante).toBe(2);
  });

  test('needs a reason for "No aplica"', async () => {
    const response = await admin.put(await createSlotPath('uso_suelo'), { isRequired: false });

    expect(response).toMatchObject({ status: 400, body: { message: 'Explica por qué no aplica' } });
  });

  test('adds a type that is required for one property to its counters', async () => {
    const { body } = await admin.put(await createSlotPath('avaluo'), { isRequired: true });

    expect(body.statusCounts.faltante).toBe(4);
  });

  test('follows the catalog again once removed', async () => {
    const path = await createSlotPath('avaluo');
    await admin.put(path, { isRequired: true });

    const { body } = await admin.delete(path);

    expect(body.statusCounts.faltante).toBe(3);
  });
});
