/** Undoes the layout of a paginated text: running headers, footers and wrapped lines. */
import { parseLabelLine } from '../article-labels.js';

export const PAGE_BREAK = '\f';

const MARGIN_LINE_COUNT = 8;
const MIN_REPEATED_PAGE_SHARE = 0.6;
const LIST_ITEM_PATTERN = /^(?:[IVXL]+(?: Bis| Ter)?\s?[.)-]|[a-zA-Z][.)][-\s.]|\d{1,2}[.)][-\s])/;

/** Returns `text` without the lines that most pages repeat at their top or bottom. */
export function removePageMargins(text) {
  const pages = text
    .split(PAGE_BREAK)
    .map(splitLines)
    .filter((lines) => lines.length > 0);
  const pageCounts = new Map();
  for (const lines of pages) {
    const marginLines = [...lines.slice(0, MARGIN_LINE_COUNT), ...lines.slice(-MARGIN_LINE_COUNT)];
    for (const key of new Set(marginLines.map(maskNumbers))) {
      pageCounts.set(key, (pageCounts.get(key) ?? 0) + 1);
    }
  }
  const minPageCount = Math.max(2, pages.length * MIN_REPEATED_PAGE_SHARE);
  const isBodyLine = (line) =>
    (pageCounts.get(maskNumbers(line)) ?? 0) < minPageCount || parseLabelLine(line) !== null;
  return pages
    .flatMap((lines) =>
      lines.slice(lines.findIndex(isBodyLine), lines.findLastIndex(isBodyLine) + 1),
    )
    .join('\n');
}

/** Returns the non-empty lines of `text`, trimmed and with single spaces. */
export function splitLines(text) {
  return text
    .split(/[\r\n]/)
    .map((line) => line.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .filter(Boolean);
}

/** Joins wrapped `lines` into paragraphs. */
export function unwrapLines(lines) {
  const paragraphs = [];
  for (const [index, line] of lines.entries()) {
    if (index === 0 || startsParagraph(line, lines[index - 1])) paragraphs.push(line);
    else paragraphs[paragraphs.length - 1] += ` ${line}`;
  }
  return paragraphs;
}

function startsParagraph(line, previousLine) {
  if (LIST_ITEM_PATTERN.test(line)) return /(?:[.:;,]|(?:^| )[yoe])$/.test(previousLine);
  return /[.:\]]$/.test(previousLine) && /^[\p{Lu}[]/u.test(line);
}

function maskNumbers(line) {
  return line.replace(/\d+/g, '#');
}
