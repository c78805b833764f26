import { createFiledDocument, createProperty, getTypeId } from '@lindero/dev/testing/fixtures';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpServer } from '../set-up-server.js';
import { createConsoleAdmin } from './fixtures.js';

const server = await setUpServer();
let admin;
let consoleClient;
let property;

beforeEach(async () => {
  ({ admin, consoleClient } = await createConsoleAdmin(server));
  property = await createProperty(admin, { name: 'Torre Niza', type: 'oficinas' });
});

describe('document types', () => {
  test('previews the slots that a new required type would add', async () => {
    await createProperty(admin, { type: 'terreno' });

    const { text } = await consoleClient.post('/document-types/new/impact', {
      requiredFor: 'oficinas',
    });

    expect(text).toContain('Afecta a 1 documento en 1 inmueble');
  });

  test.each([
    ['90', 'Afecta a 1 documento'],
    ['45', 'Ningún expediente cambia'],
  ])('previews %s lead days for a document that expires in 82', async (leadDays, expectedText) => {
    const { typeId } = await createFiledDocument(admin, {
      propertyId: property.id,
      typeKey: 'predial',
      expiresOn: '2027-03-31',
    });

    const { text } = await consoleClient.post(`/document-types/${typeId}/impact`, {
      requiredFor: 'oficinas',
      expires: 'on',
      leadDays,
    });

    expect(text).toContain(expectedText);
  });

  test('saves the lists that were typed as text', async () => {
    const form = {
      name: 'Anuncio',
      keywords: 'rótulo, espectacular,',
      expires: 'on',
      leadDays: '7, 45 y 15',
    };

    await consoleClient.submitForm('/document-types/new', form);

    const { body } = await admin.get('/document-types');
    expect(body.items.at(-1)).toMatchObject({
      keywords: ['rótulo', 'espectacular'],
      leadDays: [45, 15, 7],
    });
  });

  test('stops requiring a type whose boxes are all cleared', async () => {
    await consoleClient.submitForm(`/document-types/${await getTypeId(admin, 'predial')}`, {
      name: 'Predial',
    });

    const { body } = await admin.get(`/properties/${property.id}`);
    expect(body.statusCounts.faltante).toBe(property.statusCounts.faltante - 1);
  });
});

describe('activity', () => {
  const getActivityHtml = async (query = '') =>
    (await consoleClient.get(`/activity?${query}`)).text;

  test('shows the old and the new value of a field', async () => {
    await admin.patch(`/properties/${property.id}`, { type: 'industrial' });

    expect(await getActivityHtml()).toMatch(
      /Tipo de inmueble.*<del>Oficinas<\/del>.*<ins>Industrial</s,
    );
  });

  test('shows no id and no ISO date', async () => {
    await createFiledDocument(admin, {
      propertyId: property.id,
      typeKey: 'predial',
      expiresOn: '2027-03-31',
    });

    const visibleText = (await getActivityHtml()).split('<main')[1].replace(/<[^>]*>/g, ' ');

    expect(visibleText).toContain('31 mar 2027');
    expect(visibleText).not.toMatch(/[\da-f]{4}-[\da-f]{2}/);
  });

  test.each([
    ['searchText=CREO+el', true],
    ['searchText=%25', false],
    ['subjectType=property', true],
    ['subjectType=user', false],
  ])('with the filter %s, lists the creation of a property: %s', async (query, isExpected) => {
    expect((await getActivityHtml(query)).includes('Creó el inmueble')).toBe(isExpected);
  });

  test('filters by the calendar date in Mexico City', async () => {
    server.clock.setTime('2027-01-09T05:30:00.000Z');
    await admin.patch(`/properties/${property.id}`, { archived: true });

    expect(await getActivityHtml('endDate=2027-01-08')).toContain('Archivó');
    expect(await getActivityHtml('startDate=2027-01-09')).toContain('Sin resultados');
  });
});
