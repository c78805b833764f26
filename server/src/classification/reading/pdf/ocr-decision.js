import { sumValues } from '../statistics.js';

// A scanner app's watermark or a page number is shorter.
const MIN_CHARACTER_COUNT = 60;
// Logos, seals and signatures cover less of a page.
const MIN_SCAN_SHARE_OF_PAGE = 0.25;
// A stamp covers less of a scan, and a letter's text covers more of its background image.
const MIN_TEXT_SHARE_OF_IMAGES = 0.05;

const MIN_ALPHANUMERIC_SHARE = 0.6;
// About 45% of the letters of Spanish text are vowels, and about 20% of wrongly mapped ones.
const MIN_VOWEL_SHARE = 0.3;
const MIN_LETTER_COUNT_FOR_VOWEL_SHARE = 40;
const FILLER_CHARACTERS = /[\s\p{M}\p{Pd}_.*=·…]/gu;
const DIGITAL_SIGNATURES = /[A-Za-z\d+/=]{40,}/g;

/** Returns whether a page shows text that the `lines` of its text layer do not contain. */
export function requiresOcr({ width, height, lines, hasGraphics, imageBounds }) {
  const text = lines.map((line) => line.text).join(' ');
  if (hasInvalidEncoding(lines)) return true;
  if (text.length < MIN_CHARACTER_COUNT) return hasGraphics;

  const imageArea = sumValues(imageBounds, (bounds) => bounds.width * bounds.height);
  const textAreaOnImages = sumValues(imageBounds, (bounds) =>
    sumValues(lines, (line) => getIntersectionArea(line, bounds)),
  );
  return (
    imageArea > MIN_SCAN_SHARE_OF_PAGE * width * height &&
    textAreaOnImages < MIN_TEXT_SHARE_OF_IMAGES * imageArea
  );
}

/** Detects a text layer whose fonts draw the right glyphs but map them to the wrong characters. */
export function hasInvalidEncoding(lines) {
  const text = lines
    .map((line) => line.text.replace(DIGITAL_SIGNATURES, ''))
    .join('')
    .normalize('NFD')
    .replace(FILLER_CHARACTERS, '');
  const countMatches = (pattern) => text.match(pattern)?.length ?? 0;
  if (countMatches(/[a-z\d]/gi) < MIN_ALPHANUMERIC_SHARE * text.length) return true;

  const letterCount = countMatches(/[a-z]/gi);
  return (
    letterCount >= MIN_LETTER_COUNT_FOR_VOWEL_SHARE &&
    countMatches(/[aeiou]/gi) < MIN_VOWEL_SHARE * letterCount
  );
}

function getIntersectionArea(first, second) {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}
