/** Writes the answer that the user reads. */
import { formatLongDate } from '@lindero/domain/date-formatting';
import { FEDERAL_JURISDICTION, NO_SOURCE_MESSAGE } from '@lindero/domain/legal';
import { formatList } from '@lindero/domain/text';

const TOPIC_HEADING_PATTERN = /\. De(l| la| los| las) (.{3,70})$/i;
// These say nothing by themselves, or have a proper noun that lower case would spoil.
const UNSUITABLE_HEADING_PATTERN =
  /disposiciones|general|objeto|especies|derechos y obligaciones|estado|federa|méxico/i;

/** `result` comes from `searchArticles`, and `sources` are those of the `citations`. */
export function composeAnswer({ citations, sources, result }) {
  if (citations.length === 0) {
    const notice = explainMissingAnswer(result);
    return { text: NO_SOURCE_MESSAGE, citations, details: { topic: null, notice } };
  }
  const topic = findTopic(sources[0].headings);
  const notice = describeLimits(sources, result);
  const paragraphs = [
    topic ? `Esto dice la ley sobre ${topic}:` : 'Esto dice la ley:',
    ...citations.map(formatCitation),
    notice,
  ];
  return { text: paragraphs.filter(Boolean).join('\n\n'), citations, details: { topic, notice } };
}

function formatCitation({ label, publishedOn, summary, excerpt }, index) {
  const lines = [
    `[${index + 1}] ${label} (texto del ${formatLongDate(publishedOn)})`,
    summary && `Resumen automático: ${summary}`,
    `«${excerpt}»`,
  ];
  return lines.filter(Boolean).join('\n');
}

/** "el arrendamiento" for "TITULO SEXTO. Del Arrendamiento". Headings in capitals lack accents. */
function findTopic(headings) {
  const match = headings
    .filter((heading) => /\p{Ll}$/u.test(heading) && !UNSUITABLE_HEADING_PATTERN.test(heading))
    .map((heading) => TOPIC_HEADING_PATTERN.exec(heading))
    .findLast(Boolean);
  if (!match) return null;
  const [, determiner, subject] = match;
  return `${determiner === 'l' ? 'el' : determiner.trim()} ${subject}`.toLowerCase();
}

function explainMissingAnswer(result) {
  if (result === null) return 'El repositorio legal aún no tiene leyes cargadas.';
  if (result.needsOtherInstrument)
    return 'Ese tema lo regula una norma que no está en el repositorio.';
  if (result.missingStates.length > 0) return describeMissingStates(result);
  if (result.isLookup) {
    return 'Revisa el número del artículo y el nombre de la ley. Los artículos derogados no se incluyen.';
  }
  return result.isFederalOnly
    ? 'Busqué solo en las leyes federales. Si el tema es local, indica el estado.'
    : null;
}

function describeLimits(sources, result) {
  const variesByState = sources.some(
    (source) => source.isStateMatter || source.jurisdiction !== FEDERAL_JURISDICTION,
  );
  const sentences = [
    result.missingStates.length > 0 && describeMissingStates(result),
    variesByState &&
      !result.isScoped &&
      !result.isLookup &&
      'Cada estado tiene sus propias reglas. Indica el del inmueble para ver las que le aplican.',
    ...sources
      .filter((source) => source.hasVoidedText)
      .map(
        ({ article }) =>
          `La Suprema Corte invalidó parte del artículo ${article}: aparece en mayúsculas o entre corchetes.`,
      ),
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

function describeMissingStates({ missingStates }) {
  return `El repositorio no incluye las leyes de ${formatList(missingStates)}.`;
}
