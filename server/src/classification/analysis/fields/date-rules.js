/** The labels that give a date its role. `labelDates` describes the roles. */
import { compileLabelRules } from '../layout/labels.js';
import { compilePhrases, listWords, buildPhrase } from '../parsers/phrases.js';

const DATE_OF = /(lugar y )?fecha( y hora)? (del? (la )?)?/;
const UNRELATED_EVENT = listWords(`impresion, impreso, impresa, consulta, descarga, nacimiento,
  publicacion, publicado, publicada, reforma, reformado, reformada, dof, sesion, cabildo, sismo,
  huracan, sorteo, alta, apertura, inicio de operaciones, inicio de actividades, inicio de obra,
  antiguedad, modificacion, constitucion, entregado, entregada, notificado, hora de certificacion,
  timbrado`);
const EARLIER_STEP = listWords(`solicitud, solicitado, solicitada, ingreso, recepcion, visita,
  inspeccion, verificacion, revision, recorrido, prelacion, levantamiento, inscripcion, inscrito,
  inscrita, antecedente`);
const RECURRING_EVENT =
  /pago|cargo|servicio|movimiento|lectura|vencimiento|actualizacion|expedicion|recibo/;
const END_NOUN = /vencimiento|caducidad|expiracion|terminacion|conclusion|finalizacion/;
const END_VERB =
  /venc(e|era|iendo)|conclu(ye|ira|yendo|ir)|(caduca|expira|fenece|termina|finaliza|acaba)(ra|ndo|r)?/;
const ISSUE_NOUN = /expedicion|emision|elaboracion|otorgamiento|autorizacion|aprobacion|generacion/;
const OWN_ACT = listWords(`firma, resolucion, dictamen, certificado, certificacion, constancia,
  licencia, oficio, informe, documento, refrendo, revalidacion, renovacion, contrato, facturacion, exp`);

export const VALIDITY_PHRASE = compilePhrases(
  /vigen(cia|te)|valid(ez|[oa])\b|duracion|ampara|abarca|en vigor|\bvale\b|\b(rigen?|regira)\b/,
  /(surt[a-z]+|conserva(ra)?|produce|tendra|\bcon(?= efectos)) (sus? )?(efectos|valor)|buen[oa] (por|hasta)/,
);

export const DATE_RULES = compileLabelRules([
  {
    role: 'other',
    reach: 30,
    phrases: [
      /(limite|maxima|ultimo dia)( (de|para)( el)? pago)?|pago oportuno|corte/,
      /(pag(ue|ar|uese)|factura) (antes|hasta)( del?| el)?|antes del?|a mas tardar( el)?/,
      /vencimiento del? (pago|recibo|la prima)/,
    ],
  },
  {
    role: 'other',
    reach: 25,
    phrases: [
      buildPhrase`${DATE_OF}?${UNRELATED_EVENT}s?\b`,
      buildPhrase`${DATE_OF}?((ultim|proxim)[oa]|siguiente|primera?) ${DATE_OF}?${RECURRING_EVENT}`,
      buildPhrase`(vigencia|periodo|${RECURRING_EVENT}) (anterior|original)( del?)?`,
      /vencio|vencid[oa]|estuvo vigente( hasta)?|fechad[oa]|\bde fecha/,
    ],
  },
  {
    role: 'other',
    reach: 40,
    phrases: [buildPhrase`${DATE_OF}?${EARLIER_STEP}\b( [a-z]+ad[oa])?( (con|de|en) fecha)?`],
  },
  {
    role: 'expiry',
    reach: 30,
    phrases: [
      buildPhrase`${DATE_OF}?${END_NOUN}|${DATE_OF}(termino|fin(al)?\b)|^(de )?(termino|fin|venc|vto)$`,
      /(fin|termino) (del? )?(la )?(vigencia|vig\b|contrato|cobertura|plazo|arrendamiento)/,
      /limite de (vigencia|validez)|(concluir|terminar)(se|an?)? a mas tardar el/,
    ],
  },
  {
    role: 'expiry',
    reach: 42,
    phrases: [
      buildPhrase`\b${END_VERB}(\b|(?=el))`,
      /deja(ra)? de (surtir|tener|ser|estar) [a-z]+|\bcesa(n|ra|ran)?\b|se extingue/,
      /(pierde|perdera) (su )?(vigencia|validez)/,
    ],
  },
  {
    role: 'until',
    reach: 34,
    phrases: [/((valid[oa]|vigente|vigencia) )?(hasta|\bal( dia)?$)/],
  },
  {
    role: 'start',
    reach: 34,
    phrases: [
      buildPhrase`${DATE_OF}?inicio( (del? )?(la )?(vigencia|vig\b|contrato|cobertura))?|fecha inicial|\bini vig`,
      /a partir|desde|\b(inicia|comienza|comenza|empieza|empeza)|entra(ra)? en vigor|^del?$/,
    ],
  },
  // The day to renew is the expiry in some towns, and months after it in others.
  {
    role: 'unlabelled',
    reach: 12,
    phrases: [
      /proxim[oa] (renovacion|revalidacion|refrendo|revision)/,
      /(renovar|revalidar|refrendar)(se)? (antes del?|a mas tardar( el)?)/,
    ],
  },
  { role: 'validity', reach: 22, phrases: [/vigen(cia|te)|validez|\bvig\b/] },
  {
    role: 'issue',
    reach: 28,
    phrases: [buildPhrase`${DATE_OF}?${ISSUE_NOUN}|${DATE_OF}(?<!hora\sde\s)${OWN_ACT}\b`],
  },
  {
    role: 'issue',
    reach: 70,
    phrases: [
      /\b(expedid|emitid|elaborad|generad|otorgad|firmad|dictaminad|celebrad|suscrit|extendid|dad)[oa]\b/,
      /\bhoy,?$|emitimos|quedo registrad[oa]|(ha(ce|go) constar|certific[ao])(?=( en [a-z\s,]{3,30})? el$)/,
      /se (otorga|concede|autoriza|otorgo|expidio|emitio|elaboro)(?= el( dia)?$)/,
    ],
  },
  {
    role: 'issue',
    reach: 170,
    phrases: [
      /se (expide|extiende|emite|firma|libra|suscribe|acordo|resolvio)/,
      /\b(expido|extiendo|emito|firmo|firman|suscribo|suscriben|resolvio)\b/,
    ],
  },
  {
    role: 'registration',
    reach: 12,
    phrases: [
      /fecha de (registro|certificacion)|(registrad|autorizad|aprobad|revalidad|refrendad|concedid)[oa]/,
    ],
  },
  {
    role: 'dateline',
    reach: 4,
    isWeak: true,
    phrases: [/(lugar y )?fecha( y hora)?$|[,.] (a|a los|al)$|\ba los$/],
  },
]);
