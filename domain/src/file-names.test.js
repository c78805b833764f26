import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildFileName, getDocumentFileName, sanitizeFileName } from './file-names.js';

const nameArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom('.', '/', '\\', ' ', '\0', '\ud83d'),
    fc.string({ unit: 'binary' }),
  ),
  size: 'medium',
});

describe('sanitizeFileName', () => {
  test.each([
    ['Plaza Peñón, S.A.', 'Plaza Peñón, S.A'],
    ['../x', 'x'],
    ['C:\\Windows', 'C -Windows'],
    ['Local #4 "Norte"', 'Local 4 Norte'],
    ['Lote 12/B', 'Lote 12-B'],
    ['con', 'con_'],
    ['Condesa', 'Condesa'],
    ['..', 'Sin nombre'],
  ])('converts %j to %j', (text, expected) => {
    expect(sanitizeFileName(text)).toBe(expected);
  });

  test('returns one visible path segment for any text', () => {
    fc.assert(
      fc.property(nameArbitrary, (text) => {
        expect(sanitizeFileName(text)).not.toMatch(/^$|^[. ]|[. ]$|[/\\:\p{Cc}]/u);
      }),
    );
  });
});

test('buildFileName stays within 255 bytes for any three parts', () => {
  fc.assert(
    fc.property(fc.tuple(nameArbitrary, nameArbitrary, nameArbitrary), (parts) => {
      expect(Buffer.byteLength(buildFileName(parts, 'xlsx'))).toBeLessThanOrEqual(255);
    }),
  );
});

describe('getDocumentFileName', () => {
  test('names a filed document by type, label, property and version', () => {
    const fileName = getDocumentFileName({
      document: { mimeType: 'application/pdf', label: 'Local 4', version: 2 },
      documentType: { name: 'Contrato de arrendamiento' },
      property: { name: 'Torre Niza' },
    });

    expect(fileName).toBe('Contrato de arrendamiento - Local 4 - Torre Niza - v2.pdf');
  });

  test('gives an unfiled document its uploaded name with the extension of its content', () => {
    const document = { mimeType: 'image/jpeg', version: null, fileName: 'boleta.HEIC' };

    expect(getDocumentFileName({ document })).toBe('boleta.jpg');
  });
});
