import { DEFAULT_DOCUMENT_TYPES } from '@lindero/domain/document-types';
import { analyzeDocument } from './analysis/analyze-document.js';

const SAMPLE_TEXTS = [
  'Recibo de pago del impuesto predial',
  'Ubicación del predio: Calle Uno 10, Zapopan, Jalisco',
  'Fecha de pago: 5 de enero de 2027',
  'Ejercicio fiscal 2027. Total pagado: $100.00',
];

/** V8 compiles a regular expression on first use, which would add a second to the first upload. */
export function warmUpAnalysis() {
  const lines = SAMPLE_TEXTS.map((text, index) => ({
    text,
    x: 50,
    y: 50 + index * 20,
    width: 400,
    height: 12,
    confidence: 1,
  }));
  analyzeDocument({
    pages: [{ number: 1, width: 612, height: 792, source: 'text', lines }],
    documentTypes: DEFAULT_DOCUMENT_TYPES.map((type) => ({ ...type, id: type.key, keywords: [] })),
    properties: [],
    today: '2027-01-05',
  });
}
