import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseLabelLine } from './article-labels.js';

test.each([
  ['Artículo 5.', '5'],
  ['Art. 5.- Texto', '5'],
  ['Art.- 5.- Texto', '5'],
  ['ARTICULO 1o.- Texto', '1'],
  ['Artículo 1o.-A. Texto', '1 A'],
  ['ARTICULO 2,398.- Texto', '2398'],
  ['Artículo 5.130.- Texto', '5.130'],
  ['Artículo 4. 189.- Texto', '4.189'],
  ['ARTÍCUL0 110.- Texto', '110'],
  ['ARTICULO 73 QUÁTER.- Texto', '73 Quater'],
  ['Artículo 21 Bis IV.- Texto', '21 Bis IV'],
  ['Artículo 21 bis 12-C.- Texto', '21 Bis 12 C'],
  ['Artículo 17-H Bis. Texto', '17 H Bis'],
  ['Artículo 45. Bis. Texto', '45 Bis'],
])('normalizes the label of "%s" to %s', (line, article) => {
  expect(parseLabelLine(line).article).toBe(article);
});

test('does not take a first word of one letter for a suffix', () => {
  expect(parseLabelLine('ARTICULO 5º.- A ninguna ley')).toEqual({
    article: '5',
    text: 'A ninguna ley',
  });
});

test('replaces a number marked as a misprint with that of the previous article', () => {
  expect(parseLabelLine('ARTICULO 2,428 (SIC) E.- Texto', '2448 D').article).toBe('2448 E');
});

test.each([
  'artículo 51. Además',
  'Artículo 51 de esta Ley',
  'Artículo 3. Además',
  '> Artículo 54.',
])('takes "%s" after article 40 for a cross-reference', (line) => {
  expect(parseLabelLine(line, '40')).toBeNull();
});

test('reads the same label and text in every publisher style', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('Artículo', 'ARTICULO', 'Art.'),
      fc.integer({ min: 1, max: 9999 }),
      fc.constantFrom('', ' Bis', ' D', ' Bis 2'),
      fc.constantFrom('.', '.-', '. -', ':'),
      (keyword, number, suffix, terminator) => {
        const line = `${keyword} ${number.toLocaleString('en')}${suffix}${terminator} La renta.`;

        expect(parseLabelLine(line)).toEqual({ article: `${number}${suffix}`, text: 'La renta.' });
      },
    ),
  );
});
