import { findHeadings } from '../layout/headings.js';
import { BUILT_IN_DEFINITIONS } from '../types/catalog.js';
import { findTitle } from '../types/identify-type.js';

const MIN_TITLE_PROMINENCE = 1.15;

/** Whether a later page opens with the title of another type, and is not an annex of the first. */
export function hasSeveralDocuments(layout, definition) {
  if (definition.hasAnnexes && /\banexos?\b|apendice/.test(layout.folded)) return false;
  const otherTitles = BUILT_IN_DEFINITIONS.filter(({ key }) => key !== definition.key).flatMap(
    ({ titles }) => titles,
  );
  const [, ...laterPages] = new Set(layout.lines.map((line) => line.page));
  return laterPages.some(
    (page) =>
      findTitle(findHeadings(layout, page), otherTitles)?.prominence >= MIN_TITLE_PROMINENCE,
  );
}
