import { compilePhrases, findMatches, hasMatch } from '../parsers/phrases.js';
import { getBlockSpan, isMidPhrase } from './build-layout.js';
import { getBottom, getVerticalGap } from './geometry.js';

export const MIN_TITLE_SIZE = 1.2;

const MAX_HEADING_LENGTH = 160;
const MAX_HEADING_LINE_COUNT = 3;
const SIZE_WEIGHT_RANGE = [0.7, 1.6];
const DEPTH_WEIGHT_RANGE = [0.45, 1];
const CITATION_WEIGHT = 0.6;
// "Licencia de uso de suelo: 1207/13"
const CITATION_PATTERN = /^[^:]{15,}: ?\S*\d/;
// A web page's "Inicio · Predial · Avalúos · Contacto"
const MENU_PATTERN = /^(?:[^·\d]{3,25}·){3}/;
const PART_SEPARATOR_PATTERN = /\s?[·•(]\s?|\s[-/]\s?|-\s/g;
const FIELD_PREFIX_PATTERN = compilePhrases(
  /^["*\s-]*((asunto|concepto|(tipo de )?(tramite|documento)|ref)\b )?/,
);

/**
 * Returns each position on `page` where a title could start, as `{ line, start, text, prominence }`.
 * `text` is folded and runs on into the next line. `prominence` is about 1 for body text at the
 * top of the page, more for larger text and less further down.
 */
export function findHeadings(layout, page) {
  const lines = layout.lines.filter((line) => line.page === page);
  const top = Math.min(...lines.map((line) => line.y));
  const extent = Math.max(Math.max(...lines.map(getBottom)) - top, page.height / 2);
  return lines
    .filter((line) => !isMidPhrase(line) && !MENU_PATTERN.test(line.text))
    .flatMap((line) => {
      const prominence = getProminence(line, (line.y - top) / extent);
      const text = getHeadingText(layout, line);
      const partOffsets = findMatches(line.folded, PART_SEPARATOR_PATTERN).map(({ end }) => end);
      const prefixLength = findMatches(text, FIELD_PREFIX_PATTERN)[0].end;
      const isParagraph = line.block.length > MAX_HEADING_LINE_COUNT;
      return [prefixLength, ...(isParagraph ? [] : partOffsets)].map((offset) => ({
        line,
        start: line.start + offset,
        text: text.slice(offset),
        prominence,
      }));
    });
}

/** Returns the `headings` that start with `pattern`, most prominent first, each with its `end`. */
export function matchHeadings(headings, pattern, prefixPattern = /^$/) {
  return headings
    .flatMap((heading) => {
      const ownText = heading.line.folded.slice(heading.start - heading.line.start);
      const match = findMatches(heading.text, pattern)[0] ?? findMatches(ownText, pattern)[0];
      if (!match || match.start >= ownText.length) return [];
      if (!hasMatch(heading.text.slice(0, match.start), prefixPattern)) return [];
      return {
        ...heading,
        end: Math.min(heading.start + match.end, getBlockSpan(heading.line).end),
      };
    })
    .sort((first, second) => second.prominence - first.prominence);
}

/** `depth` is 0 at the top of the text and 1 at its bottom. The first fifth has the full weight. */
function getProminence({ size, folded }, depth) {
  const prominence =
    clampNumber(size, SIZE_WEIGHT_RANGE) * clampNumber(1.3 - 1.5 * depth, DEPTH_WEIGHT_RANGE);
  const isCitation = size < MIN_TITLE_SIZE && CITATION_PATTERN.test(folded);
  return isCitation ? CITATION_WEIGHT * prominence : prominence;
}

function getHeadingText(layout, line) {
  const { below } = line;
  const end = Math.min(getBlockSpan(line).end, line.start + MAX_HEADING_LENGTH);
  const text = layout.folded.slice(line.start, end);
  const isStacked = end === line.end && below && getVerticalGap(line, below) < 1;
  return isStacked ? `${text} ${below.folded}` : text;
}

function clampNumber(value, [minimum, maximum]) {
  return Math.min(Math.max(value, minimum), maximum);
}
