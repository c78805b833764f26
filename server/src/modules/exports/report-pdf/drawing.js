import { COLORS } from './theme.js';

const RING_GAP = 1.5;
const MIN_ARC_LENGTH = 1;
const BAR_HEIGHT = 6;
const LOGO_CORNERS = [
  [0, 0],
  [8, 0],
  [8, 11],
  [18, 11],
  [18, 21],
  [0, 21],
];

/** Draws `text` in at most `maxLineCount` lines, with an ellipsis if it needs more. */
export function drawText(pdf, text, { left, top, color = COLORS.text, ...style }) {
  pdf.fillColor(color).text(text, left, top, applyTextStyle(pdf, style));
}

/** Draws `text` in one line, reducing `style.size` if needed, so that no digit is cut off. */
export function drawFittedText(pdf, text, style) {
  const textWidth = pdf.widthOfString(text, applyTextStyle(pdf, style));
  const size = Math.min(style.size, Math.floor((style.size * style.width) / textWidth));
  drawText(pdf, text, { ...style, size });
}

/** Returns the height that `drawText` would use. */
export function measureTextHeight(pdf, text, style) {
  const options = applyTextStyle(pdf, style);
  return Math.min(pdf.heightOfString(text, options), options.height);
}

function applyTextStyle(pdf, { font = 'regular', size = 9, width, align, maxLineCount = 1 }) {
  pdf.font(font).fontSize(size);
  return {
    width,
    align,
    height: Math.ceil(maxLineCount * pdf.currentLineHeight(true)),
    ellipsis: true,
    features: align === 'right' ? ['tnum'] : undefined,
  };
}

/** Draws `segments` (`{ value, color }`) clockwise from the top. */
export function drawRing(pdf, { centerX, centerY, radius, thickness, segments }) {
  const visibleSegments = segments.filter(({ value }) => value > 0);
  pdf.lineWidth(thickness);
  if (visibleSegments.length < 2) {
    pdf.circle(centerX, centerY, radius).stroke(visibleSegments[0]?.color ?? COLORS.track);
    return;
  }
  const radiansPerUnit = (2 * Math.PI) / sumValues(segments);
  let startAngle = -Math.PI / 2;
  for (const { value, color } of visibleSegments) {
    const arcLength = Math.max(value * radiansPerUnit * radius - RING_GAP, MIN_ARC_LENGTH);
    pdf.arc(centerX, centerY, radius, startAngle, startAngle + arcLength / radius).stroke(color);
    startAngle += value * radiansPerUnit;
  }
}

/** Draws `segments` (`{ value, color }`) from left to right. */
export function drawStackedBar(pdf, { left, top, width, segments }) {
  pdf
    .save()
    .roundedRect(left, top, width, BAR_HEIGHT, BAR_HEIGHT / 2)
    .clip();
  let segmentLeft = left;
  for (const { value, color } of segments.filter((segment) => segment.value > 0)) {
    const segmentWidth = (width * value) / sumValues(segments);
    pdf.rect(segmentLeft, top, segmentWidth, BAR_HEIGHT).fill(color);
    segmentLeft += segmentWidth;
  }
  pdf.restore();
}

/** Draws the parcel with its survey points, for a dark background. */
export function drawLogo(pdf, { left, top }) {
  pdf.save().translate(left, top);
  pdf
    .polygon(...LOGO_CORNERS)
    .lineWidth(1.6)
    .stroke(COLORS.heroText);
  for (const corner of LOGO_CORNERS) pdf.circle(...corner, 1.9).fill(COLORS.heroText);
  pdf.circle(...LOGO_CORNERS[3], 2.8).fill(COLORS.heroAccent);
  pdf.restore();
}

function sumValues(segments) {
  return segments.reduce((total, { value }) => total + value, 0);
}
