import { listWords, buildPhrase } from '../parsers/phrases.js';

const CREDENTIAL_NOUN =
  listWords(`licencia, permiso, autorizacion, cedula, placa, tarjeta, tarjeton,
  constancia, certificado, certificacion, dictamen, anuencia, resolucion, resolutivo, boleta, patente`);

/** Up to two adjectives: "municipal", "única", "técnico", "definitiva", "ordinaria". */
export const QUALIFIERS = /( [a-z]{2,10}(al|ic[oa]|iv[oa]|ble|ari[oa])| mayor| menor){0,2}/;

/** Each town picks its own noun for the paper that it grants. */
export const CREDENTIAL = buildPhrase`${CREDENTIAL_NOUN}${QUALIFIERS}`;
