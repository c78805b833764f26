import { normalizeText } from './text.js';

/** Each state's stored name, with its official long forms and usual abbreviations. */
export const STATE_ALIASES = {
  Aguascalientes: ['Ags'],
  'Baja California': ['BC', 'Baja California Norte'],
  'Baja California Sur': ['BCS'],
  Campeche: ['Camp'],
  Chiapas: ['Chis'],
  Chihuahua: ['Chih'],
  'Ciudad de México': ['CDMX', 'DF', 'Distrito Federal', 'Cd de México', 'México DF'],
  Coahuila: ['Coah', 'Coahuila de Zaragoza'],
  Colima: ['Col'],
  Durango: ['Dgo'],
  'Estado de México': ['Edomex', 'Edo de México', 'Edo de Méx', 'Edo México', 'México', 'Méx'],
  Guanajuato: ['Gto'],
  Guerrero: ['Gro'],
  Hidalgo: ['Hgo'],
  Jalisco: ['Jal'],
  Michoacán: ['Mich', 'Michoacán de Ocampo'],
  Morelos: ['Mor'],
  Nayarit: ['Nay'],
  'Nuevo León': ['NL'],
  Oaxaca: ['Oax'],
  Puebla: ['Pue'],
  Querétaro: ['Qro', 'Querétaro de Arteaga'],
  'Quintana Roo': ['Q Roo', 'QR'],
  'San Luis Potosí': ['SLP'],
  Sinaloa: ['Sin'],
  Sonora: ['Son'],
  Tabasco: ['Tab'],
  Tamaulipas: ['Tamps', 'Tam'],
  Tlaxcala: ['Tlax'],
  Veracruz: ['Ver', 'Veracruz de Ignacio de la Llave'],
  Yucatán: ['Yuc'],
  Zacatecas: ['Zac'],
};

export const STATE_NAMES = Object.keys(STATE_ALIASES);

const stateNamesByKey = new Map(
  STATE_NAMES.flatMap((name) =>
    [name, ...STATE_ALIASES[name]].map((alias) => [getLookupKey(alias), name]),
  ),
);

/** Returns the stored name of the state that the whole of `text` names ("N.L."), or null. */
export function findStateName(text) {
  return stateNamesByKey.get(getLookupKey(text)) ?? null;
}

function getLookupKey(text) {
  return normalizeText(text).replace(/[\s.,]/g, '');
}
