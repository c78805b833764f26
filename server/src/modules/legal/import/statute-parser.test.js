import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findLastAmendmentDate } from './edition-date.js';
import { parseStatute } from './statute-parser.js';

const parseLines = (...lines) => parseStatute(lines.join('\n'));
const getTexts = ({ articles }) => articles.map((article) => article.text);

describe('headings', () => {
  test('a new chapter replaces the previous one and stays under its title', () => {
    const { articles } = parseLines(
      'TITULO SEXTO',
      'Del arrendamiento',
      'CAPITULO I',
      'Generalidades',
      'Artículo 1. Uno.',
      'CAPITULO II',
      'De las obligaciones',
      'del arrendador',
      'Artículo 2. Dos.',
    );

    expect(articles[1].headings).toEqual([
      'TITULO SEXTO. Del arrendamiento',
      'CAPITULO II. De las obligaciones del arrendador',
    ]);
  });

  test('a caption belongs to the article after it', () => {
    const { articles } = parseLines(
      'Artículo 7.1.- Uno.',
      'Plazo máximo',
      'Artículo 7.2.- Dos.',
      'Lugar de pago',
      'Artículo 7.3.- Tres.',
    );

    expect(articles[1]).toMatchObject({ article: '7.2', headings: ['Plazo máximo'], text: 'Dos.' });
  });

  test('a line that starts with a reference to a chapter stays in its article', () => {
    const statute = parseLines('Artículo 1. Aplica el', 'Capítulo II de esta Ley.\f');

    expect(getTexts(statute)).toEqual(['Aplica el Capítulo II de esta Ley.']);
  });
});

describe('text that is left out', () => {
  test.each(['(Se deroga).', 'Derogado', '(DEROGADO, G.O. 3 DE MAYO DE 2020)'])(
    'an article that reads "%s" counts as repealed',
    (text) => {
      const statute = parseLines('Artículo 1. Uno.', `Artículo 2.- ${text}`);

      expect(statute).toMatchObject({ articles: [{ article: '1' }], repealedCount: 1 });
    },
  );

  test('a repealed fraction does not repeal its article', () => {
    const statute = parseLines('Artículo 1.', 'I. (Se deroga).', 'II. Pagar la renta.');

    expect(statute.repealedCount).toBe(0);
  });

  test.each(['TRANSITORIOS', 'Transitorios', 'ARTICULOS TRANSITORIOS:', 'T R A N S I T O R I O S'])(
    'the statute ends at "%s"',
    (heading) => {
      const statute = parseLines('Artículo 1. Uno.', heading, 'Artículo 2. Entra en vigor.');

      expect(getTexts(statute)).toEqual(['Uno.']);
    },
  );

  test.each([
    'Párrafo reformado DOF 19-01-2018',
    'Inciso adicionado G.O.CDMX 08/05/24',
    '(REFORMADO [N. DE E. ADICIONADO], P.O. 3 DE MAYO DE 2020)',
    '(REFORMADO PRIMER PÁRRAFO, P.O. 3 DE\nMAYO DE 2020)',
    '[N. DE E. VÉASE EL DECRETO.',
  ])('the note %j is removed', (note) => {
    const statute = parseLines('Artículo 1. Primero.', note, 'Segundo.');

    expect(getTexts(statute)).toEqual(['Primero.\nSegundo.']);
  });

  test('a note that a court voided a paragraph is kept', () => {
    const note = 'Párrafo declarado inválido por sentencia de la SCJN DOF 06-01-2022';

    const statute = parseLines('Artículo 1. [Primero.]', note);

    expect(getTexts(statute)).toEqual([`[Primero.]\n${note}`]);
  });
});

test.each([
  ['after its paragraph', 'Artículo 2. [Dos.]\nPárrafo declarado inválido por sentencia'],
  ['before its label', '(NOTA: EL PLENO DECLARÓ LA INVALIDEZ DE ESTE ARTÍCULO).\nArtículo 2. DOS.'],
])('an invalidation note %s flags only that article', (description, text) => {
  const { articles } = parseLines('Artículo 1. Uno.', text, 'Artículo 3. Tres.');

  expect(articles.map((article) => article.hasVoidedText)).toEqual([false, true, false]);
});

describe('paginated text', () => {
  test('a sentence continues across a running header and a page number', () => {
    const statute = parseStatute(
      'LEY DE RENTAS\nArtículo 1. La renta se paga\n1 de 2\fLEY DE RENTAS\npor meses.\n2 de 2',
    );

    expect(getTexts(statute)).toEqual(['La renta se paga por meses.']);
  });

  test('paragraphs are the same at any line width', () => {
    const text = [
      'El arrendador de una finca urbana está obligado, aunque no haya pacto:',
      'I. A entregar la finca en buen estado, con sus llaves y sus servicios; y',
      'II. A conservarla durante todo el plazo que señale el contrato.',
      'Los gastos de conservación corren por su cuenta.',
    ].join('\n');
    fc.assert(
      fc.property(fc.integer({ min: 20, max: 90 }), (width) => {
        const wrappedText = text.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'gm'), '$1\r\n');

        expect(getTexts(parseStatute(`Artículo 1. ${wrappedText}\f`))).toEqual([text]);
      }),
    );
  });
});

test('any sequence of statute fragments parses into articles with a label and a text', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      '\nArtículo 1',
      '\nArt. 2,448',
      ' Bis',
      '.- ',
      ' (sic)',
      'Se deroga',
      '\n',
      '\f',
    ),
    fc.constantFrom('\nCAPITULO I', '\nTRANSITORIOS', '\n(NOTA ', ' LA INVALIDEZ ', '('.repeat(80)),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), (fragments) => {
      for (const { article, text } of parseStatute(fragments.join('')).articles) {
        expect(article).toMatch(/^\d/);
        expect(text).not.toBe('');
      }
    }),
  );
});

test.each([
  ['Última reforma publicada DOF 14-11-2025', '2025-11-14'],
  ['ULTIMA REFORMA PUBLICADA EN EL PERIODICO OFICIAL: 7 DE \nMARZO DE 2005.', '2005-03-07'],
  ['Nueva Ley publicada el 17 de octubre de 2012', null],
])('the last amendment in the header %j is %s', (header, date) => {
  expect(findLastAmendmentDate(header)).toBe(date);
});
