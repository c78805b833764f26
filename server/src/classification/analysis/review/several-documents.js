import { findReferenceNumber } from '../fields/reference-number.js';
import { buildLayout } from '../layout/build-layout.js';
import { findHeadings } from '../layout/headings.js';
import { getOtherTitlePattern } from '../types/catalog.js';
import { findTitle } from '../types/type-evidence.js';

const MIN_TITLE_PROMINENCE = 1.15;
const REPEATED_TITLE_RATIO = 0.9;
const ANNEX_PATTERN = /\banexos?\b|apendice/;

/** Whether a later page starts another document, as opposed to a continuation or an annex. */
export function hasSeveralDocuments(layout, type) {
  const { definition } = type;
  if (definition.hasAnnexes && ANNEX_PATTERN.test(layout.folded)) return false;
  const otherTitles = [getOtherTitlePattern(definition)];
  const [, ...laterPages] = new Set(layout.lines.map((line) => line.page));
  return laterPages.some((page) => {
    const headings = findHeadings(layout, page);
    if (findTitle(headings, otherTitles)?.prominence >= MIN_TITLE_PROMINENCE) return true;
    const title = findTitle(headings, definition.titles);
    return (
      title?.prominence >= REPEATED_TITLE_RATIO * type.title?.prominence &&
      hasOtherNumber(layout, page, type)
    );
  });
}

/** A title repeats as a page header with the same number, and on the next receipt with another. */
function hasOtherNumber(layout, page, type) {
  const first = findReferenceNumber(layout, type);
  const second = findReferenceNumber(buildLayout([page]), type);
  return first !== undefined && second !== undefined && first.value !== second.value;
}
