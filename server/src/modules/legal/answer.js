/** Writes the answer that the user reads. */
import { formatLongDate } from '@lindero/domain/date-formatting';
import { FEDERAL_JURISDICTION, NO_SOURCE_MESSAGE } from '@lindero/domain/legal';
import { formatList } from '@lindero/domain/text';

const TOPIC_HEADING_PATTERN = /\. De(l| la| los| las) (.{3,70})$/i;
const GENERIC_HEADING_PATTERN = /disposiciones|general|objeto|especies|derechos y obligaciones/i;

/** `result` comes from `searchArticles`, and `headings` are those of the first citation. */
export function composeAnswer({ citations, headings, result }) {
  const notice = getNotice(citations, result);
  if (citations.length === 0) {
    return { text: NO_SOURCE_MESSAGE, citations, details: { topic: null, notice } };
  }
  const topic = findTopic(headings);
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
    .filter((heading) => /\p{Ll}$/u.test(heading) && !GENERIC_HEADING_PATTERN.test(heading))
    .map((heading) => TOPIC_HEADING_PATTERN.exec(heading))
    .findLast(Boolean);
  if (!match) return null;
  const [, determiner, subject] = match;
  return `${determiner === 'l' ? 'el' : determiner.trim()} ${subject}`.toLowerCase();
}

function getNotice(citations, result) {
  if (result === null) return 'El repositorio legal aún no tiene leyes cargadas.';
  if (result.missingStates.length > 0) {
    return `El repositorio no incluye las leyes de ${formatList(result.missingStates)}.`;
  }
  if (citations.length > 0) {
    const isStateLaw = citations.some(({ jurisdiction }) => jurisdiction !== FEDERAL_JURISDICTION);
    return !result.isScoped && (isStateLaw || result.isStateMatter)
      ? 'Cada estado tiene sus propias reglas. Indica el del inmueble para ver las que le aplican.'
      : null;
  }
  if (result.needsOtherInstrument)
    return 'Ese tema lo regula una norma que no está en el repositorio.';
  return result.isLookup
    ? 'Revisa el número del artículo y el nombre de la ley. Los artículos derogados no se incluyen.'
    : null;
}
