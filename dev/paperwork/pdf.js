import { buffer } from 'node:stream/consumers';
import { splitCalendarDate } from '@lindero/domain/calendar-dates';
import { formatLongDate } from '@lindero/domain/date-formatting';
import { formatMxn } from '@lindero/domain/money';
import { formatCity } from '@lindero/domain/properties';
import PDFDocument from 'pdfkit';
import { PAPERWORK_TEMPLATES } from './templates.js';

const MARGIN = 54;
const CONTENT_WIDTH = 612 - 2 * MARGIN;
const LABEL_WIDTH = 160;
const TEXT_COLOR = '#1B1F27';
const RULE_COLOR = '#C9CED6';

/**
 * Returns a fictional one-page document. `fields` are
 * `{ typeKey, property, issuedOn, expiresOn?, amountMxn, referenceNumber }`.
 */
export function createPaperworkPdf(fields) {
  const template = PAPERWORK_TEMPLATES[fields.typeKey];
  const pdf = new PDFDocument({ size: 'LETTER', margin: MARGIN });
  drawLetterhead(pdf, template, fields.property);
  pdf
    .font('Helvetica-Bold')
    .fontSize(16)
    .fillColor(TEXT_COLOR)
    .text(template.title.toUpperCase(), MARGIN, 150, { align: 'center' })
    .moveDown();
  for (const [label, value] of listRows(template, fields)) drawRow(pdf, label, value);
  pdf.font('Helvetica').text(template.body, MARGIN, pdf.y + 16, { align: 'justify', lineGap: 4 });
  drawSignature(pdf, template);
  pdf.end();
  return buffer(pdf);
}

function listRows(template, { property, issuedOn, expiresOn, amountMxn, referenceNumber }) {
  const validityRow = template.hasFiscalYear
    ? ['Periodo pagado', `Ejercicio fiscal ${splitCalendarDate(expiresOn).year}, anual`]
    : ['Vigente hasta', expiresOn && formatLongDate(expiresOn)];
  return [
    [template.referenceLabel ?? 'Folio', referenceNumber],
    ['Titular', 'Grupo Altamar, S.A. de C.V.'],
    [
      'Ubicación del inmueble',
      `${property.street}, ${formatCity(property)}, C.P. ${property.postalCode}`,
    ],
    ['Clave catastral', property.cadastralKey],
    [template.issueLabel ?? 'Fecha de expedición', formatLongDate(issuedOn)],
    validityRow,
    [template.amountLabel ?? 'Derechos pagados', formatMxn(amountMxn)],
  ].filter(([, value]) => value);
}

function drawLetterhead(pdf, { issuer, office, color }, property) {
  pdf.rect(MARGIN, MARGIN, CONTENT_WIDTH, 68).fill(color);
  pdf
    .circle(MARGIN + 38, MARGIN + 34, 21)
    .circle(MARGIN + 38, MARGIN + 34, 15)
    .stroke('white');
  pdf
    .fillColor('white')
    .font('Helvetica-Bold')
    .fontSize(15)
    .text(issuer ?? `Gobierno de ${property.municipality}`, MARGIN + 74, MARGIN + 18);
  pdf.font('Helvetica').fontSize(11).text(office);
}

function drawRow(pdf, label, value) {
  const top = pdf.y;
  pdf.font('Helvetica-Bold').fontSize(11).text(`${label}:`, MARGIN, top, { width: LABEL_WIDTH });
  pdf
    .font('Helvetica')
    .text(value, MARGIN + LABEL_WIDTH, top, { width: CONTENT_WIDTH - LABEL_WIDTH });
  pdf
    .moveTo(MARGIN, pdf.y + 7)
    .lineTo(MARGIN + CONTENT_WIDTH, pdf.y + 7)
    .stroke(RULE_COLOR);
  pdf.y += 18;
}

function drawSignature(pdf, { office, color }) {
  pdf.path('M250 630 c20 -50 35 -40 22 -8 s25 -35 32 -10 s22 -14 60 -6').stroke(color);
  pdf.circle(470, 625, 40).circle(470, 625, 32).stroke(color);
  pdf.moveTo(216, 640).lineTo(396, 640).stroke(TEXT_COLOR);
  pdf.fontSize(10).text(office, MARGIN, 648, { align: 'center' });
  pdf.fontSize(8).text('Datos ficticios generados por Lindero', MARGIN, 720, { align: 'center' });
}
