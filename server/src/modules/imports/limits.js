import { formatInteger } from '@lindero/domain/text';

export const MAX_PROPERTY_ROW_COUNT = 20_000;
export const MAX_SPREADSHEET_BYTES = 10 * 1024 ** 2;

export const TOO_MANY_ROWS_MESSAGE = `El archivo tiene más de ${formatInteger(MAX_PROPERTY_ROW_COUNT)} filas. Divídelo en varios`;
export const OVERSIZED_WORKBOOK_MESSAGE =
  'El archivo tiene demasiadas celdas. Copia solo la tabla de inmuebles a un libro nuevo';
