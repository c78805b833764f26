import { formatLongDate } from '@lindero/domain/date-formatting';
import { formatMxn } from '@lindero/domain/money';
import { SLOT_STATUS_LABELS } from '@lindero/domain/slots';
import { formatCount, formatInteger, formatList } from '@lindero/domain/text';
import { drawFittedText, drawLogo, drawRing, drawText } from './drawing.js';
import { COLORS, CONTENT_WIDTH, PAGE, STATUS_COLORS, TEXT_STYLES } from './theme.js';

const HERO_HEIGHT = 196;
const CARD_GAP = 12;
const CARD_PADDING = 16;
const HALF_WIDTH = (CONTENT_WIDTH - CARD_GAP) / 2;
const SECOND_COLUMN_LEFT = PAGE.margin + HALF_WIDTH + CARD_GAP;
const STATUS_CARD = { left: PAGE.margin, top: 278, width: HALF_WIDTH, height: 232 };
const WINDOWS_CARD = { left: SECOND_COLUMN_LEFT, top: 278, width: HALF_WIDTH, height: 120 };
const PROCEDURES_CARD = { left: SECOND_COLUMN_LEFT, top: 410, width: HALF_WIDTH, height: 100 };
const MONTHS_CARD = { left: PAGE.margin, top: 522, width: CONTENT_WIDTH, height: 206 };
const MAX_COLUMN_HEIGHT = 104;

export function drawSummaryPage(pdf, { organizationName, report }) {
  drawHero(pdf, organizationName, report.today);
  if (report.total.count > 0) drawComplianceRing(pdf, report.total.compliancePercent);
  drawText(pdf, describePortfolio(report), {
    left: PAGE.margin,
    top: HERO_HEIGHT + 26,
    width: CONTENT_WIDTH,
    size: 11.5,
    maxLineCount: 3,
  });
  if (report.propertyCount === 0) return;
  drawStatusCard(pdf, report);
  drawWindowsCard(pdf, report.expiryWindows);
  drawProceduresCard(pdf, report.openProcedures);
  drawMonthsCard(pdf, report.expiryMonths);
}

function describePortfolio({ propertyCount, total }) {
  if (propertyCount === 0) {
    return 'Aún no hay inmuebles en el portafolio. Cuando se registre el primero, este reporte mostrará sus documentos, sus vencimientos y sus trámites.';
  }
  const properties = formatCount(propertyCount, 'inmueble', 'inmuebles');
  if (total.count === 0) return `El portafolio tiene ${properties}, sin documentos obligatorios.`;

  const documents = formatCount(total.count, 'documento obligatorio', 'documentos obligatorios');
  const pendingCounts = ['vencido', 'por_vencer', 'faltante']
    .filter((status) => total.statusCounts[status] > 0)
    .map((status) => {
      const { singular, plural } = SLOT_STATUS_LABELS[status];
      return formatCount(total.statusCounts[status], singular, plural);
    });
  const conclusion =
    pendingCounts.length > 0 ? `Por atender: ${formatList(pendingCounts)}.` : 'No hay pendientes.';
  return `El portafolio tiene ${properties} y ${documents}; el ${total.compliancePercent}% está en regla.\n${conclusion}`;
}

function drawHero(pdf, organizationName, today) {
  const gradient = pdf.linearGradient(0, 0, PAGE.width, HERO_HEIGHT);
  gradient.stop(0, COLORS.heroStart).stop(1, COLORS.heroEnd);
  pdf.rect(0, 0, PAGE.width, HERO_HEIGHT).fill(gradient);
  drawLogo(pdf, { left: PAGE.margin + 2, top: 34 });

  const style = { left: PAGE.margin, width: 390, font: 'extrabold', color: COLORS.heroText };
  drawText(pdf, 'Lindero', { ...style, left: PAGE.margin + 32, top: 36, size: 15 });
  drawText(pdf, `Al ${formatLongDate(today)}`, {
    ...style,
    top: 86,
    font: 'regular',
    size: 10.5,
    color: COLORS.heroSecondaryText,
  });
  drawText(pdf, 'Reporte del portafolio', { ...style, top: 101, size: 28 });
  drawText(pdf, organizationName, {
    ...style,
    top: 141,
    font: 'semibold',
    size: 12,
    maxLineCount: 3,
  });
}

function drawComplianceRing(pdf, percent) {
  const center = { centerX: PAGE.width - PAGE.margin - 55, centerY: HERO_HEIGHT / 2 + 4 };
  const segments = [
    { value: percent, color: COLORS.heroAccent },
    { value: 100 - percent, color: COLORS.heroTrack },
  ];
  drawRing(pdf, { ...center, radius: 50, thickness: 10, segments });
  drawRingLabel(pdf, {
    ...center,
    value: `${percent}%`,
    caption: 'en regla',
    color: COLORS.heroText,
  });
}

function drawRingLabel(pdf, { centerX, centerY, value, caption, color, size = 24 }) {
  const style = { left: centerX - 45, width: 90, align: 'center', color };
  drawText(pdf, value, { ...style, top: centerY + 2 - size, font: 'extrabold', size });
  drawText(pdf, caption, { ...style, top: centerY + 7, size: 8.5 });
}

/** Draws the frame and the title, and returns the `{ left, top, width }` of the content. */
function drawCard(pdf, title, { left, top, width, height }) {
  pdf.roundedRect(left, top, width, height, 14).lineWidth(0.75).stroke(COLORS.border);
  const content = { left: left + CARD_PADDING, width: width - 2 * CARD_PADDING };
  drawText(pdf, title, { ...content, top: top + 14, font: 'semibold', size: 11 });
  return { ...content, top: top + 40 };
}

function drawStatusCard(pdf, { total, statuses }) {
  const { left, top, width } = drawCard(pdf, 'Estado del portafolio', STATUS_CARD);
  const center = { centerX: left + width / 2, centerY: top + 51 };
  const segments = statuses.map(({ status, count }) => ({
    value: count,
    color: STATUS_COLORS[status],
  }));
  drawRing(pdf, { ...center, radius: 46, thickness: 13, segments });
  drawRingLabel(pdf, {
    ...center,
    value: formatInteger(total.count),
    caption: 'documentos',
    size: 16,
  });

  statuses.forEach(({ status, label, count }, index) => {
    const style = { left: left + 14, top: top + 114 + 17 * index, width: width - 14, size: 9.5 };
    pdf.circle(left + 4, style.top + 6, 3.5).fill(STATUS_COLORS[status]);
    drawText(pdf, label, style);
    drawText(pdf, formatInteger(count), { ...style, font: 'semibold', align: 'right' });
  });
}

function drawWindowsCard(pdf, expiryWindows) {
  const { left, top, width } = drawCard(pdf, 'Próximos vencimientos', WINDOWS_CARD);
  const tileGap = 6;
  const tileWidth = (width + tileGap) / expiryWindows.length - tileGap;
  expiryWindows.forEach(({ label, count }, index) => {
    const style = { left: left + index * (tileWidth + tileGap), width: tileWidth, align: 'center' };
    const color = index === 0 && count > 0 ? COLORS.warningText : COLORS.accentText;
    pdf.roundedRect(style.left, top, tileWidth, 49, 10).fill(COLORS.panel);
    drawText(pdf, label, { ...style, ...TEXT_STYLES.caption, top: top + 8 });
    drawFittedText(pdf, formatInteger(count), {
      ...style,
      top: top + 21,
      font: 'extrabold',
      size: 17,
      color,
    });
  });
  const note = 'Acumulados, con los documentos no obligatorios';
  drawText(pdf, note, { ...TEXT_STYLES.caption, left, width, top: top + 56 });
}

function drawProceduresCard(pdf, { count, overdueCount, costMxn }) {
  const content = drawCard(pdf, 'Costo de trámites abiertos', PROCEDURES_CARD);
  drawFittedText(pdf, formatMxn(costMxn), {
    ...content,
    font: 'extrabold',
    size: 20,
    color: COLORS.accentText,
  });
  const details = [
    'MXN',
    formatCount(count, 'trámite', 'trámites'),
    formatCount(overdueCount, 'atrasado', 'atrasados'),
  ];
  drawText(pdf, details.join(' · '), { ...content, ...TEXT_STYLES.caption, top: content.top + 32 });
}

function drawMonthsCard(pdf, expiryMonths) {
  const { left, top, width } = drawCard(pdf, 'Vencimientos por mes', MONTHS_CARD);
  const baseline = top + 16 + MAX_COLUMN_HEIGHT;
  const columnPitch = width / expiryMonths.length;
  const maxCount = Math.max(...expiryMonths.map(({ count }) => count));

  expiryMonths.forEach(({ label, count, filter }, index) => {
    const style = { left: left + index * columnPitch, width: columnPitch, align: 'center' };
    const height = count === 0 ? 2 : Math.max(3, (MAX_COLUMN_HEIGHT * count) / maxCount);
    pdf
      .roundedRect(
        style.left + 8,
        baseline - height,
        columnPitch - 16,
        height,
        Math.min(4, height / 2),
      )
      .fill(count === 0 ? COLORS.track : COLORS.accent);
    drawText(pdf, formatInteger(count), {
      ...style,
      top: baseline - height - 14,
      font: 'semibold',
    });

    const axisStyle = { ...style, ...TEXT_STYLES.caption };
    const [year, month] = filter.month.split('-');
    drawText(pdf, label, { ...axisStyle, top: baseline + 7 });
    if (index === 0 || month === '01') drawText(pdf, year, { ...axisStyle, top: baseline + 19 });
  });
}
