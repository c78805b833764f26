import { DEFAULT_DOCUMENT_TYPES } from '@lindero/domain/document-types';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPathHintFinder, indexPropertyPhrases } from './path-hints.js';

const PROPERTIES = [
  { id: 'niza', name: 'Torre Niza', cadastralKey: '011-204-17-000' },
  { id: 'azul', name: 'Torre Agua Azul' },
  { id: 'apodaca', name: 'Nave Apodaca' },
  { id: 'apodaca-2', name: 'Nave Apodaca 2' },
  { id: 'leon', name: 'Sucursal Centro', municipality: 'León' },
  { id: 'tepic', name: 'Sucursal Centro', municipality: 'Tepic' },
].map((property) => ({ municipality: 'Monterrey', ...property }));

const findPathHints = createPathHintFinder({
  propertyIndex: indexPropertyPhrases(PROPERTIES),
  documentTypes: [
    ...DEFAULT_DOCUMENT_TYPES.map(({ key, name }) => ({ id: key, key, name, keywords: [] })),
    { id: 'custom', key: null, name: 'Permiso de anuncio', keywords: ['espectacular'] },
  ],
});

test.each([
  ['Archivo/Torre Niza/Predial/2027.pdf', 'niza', 'predial'],
  ['Pólizas/03_TORRE-NIZA_2027.PDF', 'niza', 'poliza_seguro'],
  ['TorreNiza/usoSuelo.pdf', 'niza', 'uso_suelo'],
  ['Prediales/01120417000.pdf', 'niza', 'predial'],
  ['Torre Niza/Escrituras/avalúo.pdf', 'niza', 'avaluo'],
  ['Torre Niza/espectacular.pdf', 'niza', 'custom'],
  ['Torre Niza/predial y agua.pdf', 'niza', null],
  ['Torre Agua Azul/001.pdf', 'azul', null],
  ['Nave Apodaca 2/001.pdf', 'apodaca-2', null],
  ['Nave Apodaca 3/001.pdf', null, null],
  ['Sucursal Centro/001.pdf', null, null],
  ['Leon/Sucursal Centro/001.pdf', 'leon', null],
  ['Otro/001.pdf', null, null],
])('%s names the property %s and the type %s', (path, propertyId, typeId) => {
  expect(findPathHints(path)).toEqual({ propertyId, typeId });
});

test('parent directories never change what the deeper segments name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (parentPath) => {
      expect(findPathHints(`${parentPath}/Torre Niza/predial.pdf`)).toEqual({
        propertyId: 'niza',
        typeId: 'predial',
      });
    }),
  );
});
