import { isCalendarDate } from './calendar-dates.js';
import { formatDate } from './date-formatting.js';
import { formatMxn, parseAmount } from './money.js';

/** The keys of a document's `extracted`, in display order. */
export const EXTRACTED_FIELDS = {
  amountMxn: { label: 'Importe', format: 'amount' },
  referenceNumber: { label: 'Folio', format: 'text' },
  cadastralKey: { label: 'Clave catastral', format: 'text' },
  address: { label: 'Domicilio', format: 'text' },
  owner: { label: 'Propietario', format: 'text' },
  holder: { label: 'Titular', format: 'text' },
  notary: { label: 'Notario', format: 'text' },
  legalAct: { label: 'Acto', format: 'text' },
  seller: { label: 'Vendedor', format: 'text' },
  buyer: { label: 'Comprador', format: 'text' },
  registryFolio: { label: 'Folio real', format: 'text' },
  liens: { label: 'Gravámenes', format: 'text' },
  creditor: { label: 'Acreedor', format: 'text' },
  accountNumber: { label: 'Cuenta', format: 'text' },
  fiscalYear: { label: 'Ejercicio fiscal', format: 'text' },
  period: { label: 'Periodo pagado', format: 'text' },
  consumption: { label: 'Consumo', format: 'text' },
  cadastralValue: { label: 'Valor catastral', format: 'amount' },
  zoning: { label: 'Zonificación', format: 'text' },
  permittedUses: { label: 'Usos permitidos', format: 'text' },
  occupancyCoefficient: { label: 'COS', format: 'text' },
  floorAreaCoefficient: { label: 'CUS', format: 'text' },
  businessActivity: { label: 'Giro', format: 'text' },
  openingHours: { label: 'Horario', format: 'text' },
  capacity: { label: 'Aforo', format: 'text' },
  riskLevel: { label: 'Nivel de riesgo', format: 'text' },
  result: { label: 'Resultado', format: 'text' },
  conditions: { label: 'Condicionantes', format: 'text' },
  engineer: { label: 'Responsable técnico', format: 'text' },
  credential: { label: 'Registro o cédula', format: 'text' },
  buildingGroup: { label: 'Grupo de la edificación', format: 'text' },
  insurer: { label: 'Aseguradora', format: 'text' },
  insuredSum: { label: 'Suma asegurada', format: 'amount' },
  landlord: { label: 'Arrendador', format: 'text' },
  tenant: { label: 'Arrendatario', format: 'text' },
  startsOn: { label: 'Inicio de vigencia', format: 'date' },
  deposit: { label: 'Depósito', format: 'amount' },
  appraiser: { label: 'Valuador', format: 'text' },
  purpose: { label: 'Propósito', format: 'text' },
  workType: { label: 'Tipo de obra', format: 'text' },
  officialNumber: { label: 'Número oficial', format: 'text' },
  frontage: { label: 'Frente', format: 'text' },
  restrictions: { label: 'Restricciones', format: 'text' },
  landArea: { label: 'Superficie de terreno', format: 'text' },
  builtArea: { label: 'Superficie construida', format: 'text' },
};

const AMOUNT_LABELS_BY_TYPE_KEY = {
  escritura: 'Precio',
  contrato_arrendamiento: 'Renta mensual',
  poliza_seguro: 'Prima total',
  avaluo: 'Valor concluido',
  cedula_catastral: 'Valor catastral',
};

/** Returns what `amountMxn` means for the type. `typeKey` is null for an organization's own type. */
export function getAmountLabel(typeKey) {
  return AMOUNT_LABELS_BY_TYPE_KEY[typeKey] ?? EXTRACTED_FIELDS.amountMxn.label;
}

/** Returns `value` for display. A value that a user typed in another format is returned as it is. */
export function formatExtractedValue(key, value) {
  const format = EXTRACTED_FIELDS[key]?.format;
  if (format === 'date' && isCalendarDate(value)) return formatDate(value);
  const amount = format === 'amount' ? parseAmount(value) : null;
  return amount === null ? value : formatMxn(amount);
}
