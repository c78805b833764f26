import { compilePhrases, listWords, buildPhrase } from '../parsers/phrases.js';

const GRANTED_PAPER = listWords(`licencia, permiso, visto bueno, dictamen, constancia, registro,
  certificado, autorizacion, resolucion, programa, renovacion, refrendo, expedicion, otorgamiento`);
const REFUSAL = compilePhrases(
  /no se (le )?(otorga|concede|expide|aprueba|autoriza|emite)/,
  /no (ha lugar a [a-z]+|es posible [a-z]+|procede( [a-z]+)?)/,
);
const VERDICT =
  /resulta(do)?|\bes|declara|considera|dictam(ina|en)|determina|sentido|opinion|resolucion/;
const FAVORABLE =
  /favorable|procedente|factible|compatible|viable|aprobad[oa]|aprobatori[oa]|apt[oa]/;
const UNFAVORABLE = buildPhrase`improcedente|desfavorable|incompatible|negativ[oa]|no ${FAVORABLE}`;
const NOTICE = /aviso|acuerdo|resolucion|endoso|oficio|orden|acta|notificacion|constancia|acuse/;
const OTHER_PERMIT_SUBJECT = listWords(`anuncio, impacto ambiental, impacto vial, impacto urbano,
  descarga, demolicion, tala, poda, subdivision, fusion, evento, conducir, instalacion, las instalaciones`);
const OTHER_CERTIFICATE_SUBJECT = listWords(`capacitacion, participacion, habilidades, competencias,
  simulacro, fumigacion, situacion fiscal, no propiedad, no inscripcion, residencia, recarga, habitabilidad`);
const PAPER_NOUN =
  listWords(`constancia, aviso, acta, carta, convenio, contrato, notificacion, informe,
  reporte, orden, manual, guia, invitacion, acuse, plano, estudio, cita, permiso, licencia, dictamen,
  certificado, poliza`);
const PAYMENT = /(pago|transaccion|operacion|tarjeta|cargo) (fue |ha sido )?/;

/**
 * Papers that mention a type without being a valid document of it. A rule matches through:
 * - `headings`: a line that starts with the phrase and outranks the type's own title;
 * - `headingWords`: the same, with the phrase anywhere in a short line;
 * - `mainHeadings`: as `headings`, but clearly more prominent than the title, and not the title itself;
 * - `subtitles`: as `headings`, or a line next to the title;
 * - `stamps`: a line that holds nothing but the phrase, and `largeStamps`, the same in large type;
 * - `statements`: the phrase anywhere, unless its sentence is conditional;
 * - `subjects`: the phrase anywhere, unless `unless` occurs before it or right after it.
 * In `reason`, {noun} is the type's noun. `validities` and `exceptKeys` limit a rule to some types.
 */
export const STATUS_RULES = [
  {
    reason: 'Parece una solicitud, no {noun}',
    subtitles: [
      /(formato|formulario|forma)( unic[oa]| multiple| oficial)? (de|para) (solicitud|tramite|solicitar)/,
      /(pre )?solicitud( unica| multiple)? (de|del|para)(?! (fecha|folio))/,
      /acuse de (recibo|recepcion|solicitud|ingreso|tramite)/,
      /(comprobante|constancia|ficha|volante|contrasena|talon) de (ingreso de|recepcion|tramite|solicitud|cita|inicio de tramite)/,
      /pre registro/,
    ],
    headings: [
      /formato (unico|multiple|oficial)(?! de pago)|formulario|comprobante de registro/,
      /solicitud$|acuse$|requisitos|(guia|ficha|cedula) (informativa )?del? tramite/,
    ],
    headingWords: [
      /(?<!(fecha|folio|numero|no\.?|respuesta a|resuelve|atencion a)(\sde)?(\sla|\ssu)?\s)solicitud(?! (no|num|recibida)?[\s.:]*\S*\d)/,
      /en tramite|requisitos/,
    ],
    stamps: [
      /en (tramite|revision|proceso)/,
      /pendiente de (dictamen|inspeccion|resolucion|autorizacion|aprobacion)/,
    ],
    statements: [
      /(su|tu) (solicitud|tramite|peticion) (fue|ha sido|quedo|sera) (recibid|registrad|ingresad|turnad|evaluad|revisad|atendid|resuelt)/,
      /(recibira|fecha (estimada|probable|compromiso) de) (la |su )?(respuesta|resolucion)/,
      /quien puede (tramitar|solicitar)|(tiempo|plazo) (maximo )?de respuesta/,
      /(solicitud|tramite|expediente) (se encuentra|esta|sigue|continua) en (tramite|revision|proceso)/,
      buildPhrase`\b(solicito|solicitamos|(vengo a|me permito) solicitar)\b.{0,40}(expid|otorg|autori|${GRANTED_PAPER})`,
    ],
  },
  {
    reason: 'Parece una cotización, no {noun}',
    subtitles: [
      /(cotizacion|propuesta|presupuesto|oferta) (de (?!declaracion|pago|valor)|para|economica|comercial)/,
      /cotizacion( no| num| folio)? \S*\d|cotizacion$|slip de|proforma/,
    ],
    headings: [/cotizacion|propuesta(?! de (declaracion|pago|valor))|presupuesto|simulacion/],
    headingWords: [/cotiza|propuesta(?! de (declaracion|pago|valor))|presupuesto|comparativo de/],
    statements: [
      /(esta|presente|vigencia de la) (cotizacion|propuesta(?! de (declaracion|pago))(?= (no|tiene|es|vence)\b|:))/,
      /(vigencia|prima|renta|plazo)( total| anual| mensual)? (desead|propuest|tentativ|cotizad|ofrecid|ofertad|sugerid)[oa]/,
      /prima( total)? estimada|no (otorga|brinda|implica) cobertura|no (es )?vinculante/,
      /aceptar (esta|la|nuestra) (oferta|propuesta)/,
    ],
  },
  {
    reason: 'Parece un borrador, no {noun}',
    subtitles: [
      /borrador|(ante)?proyecto de (escritura|contrato|dictamen|avaluo|resolucion|instrumento)/,
      /version (preliminar|para revision)|minuta|pre (avaluo|dictamen)|vista previa/,
    ],
    stamps: [
      /borrador.{0,40}|preliminar|especimen/,
      /.{0,25}sin (validez|valor)( oficial| legal)?|(solo )?para revision|vista previa|draft/,
    ],
    largeStamps: [/proyecto|ejemplo|muestra/],
    headingWords: [/borrador|preliminar|\b(modelo|machote|plantilla) de/],
    statements: [
      /(este|presente|es un) (borrador|proyecto de (escritura|contrato))/,
      /documento (preliminar|de trabajo|sin validez)|pendiente de firma/,
      /sujeto a revision de las partes|\bno paso\b/,
    ],
  },
  {
    reason: 'Parece una negativa o un resultado desfavorable',
    subtitles: [
      /negativa/,
      /(resolucion|dictamen|oficio|acuerdo) (negativ[oa]|de (negativa|rechazo|improcedencia|desechamiento))/,
      /desechamiento/,
    ],
    stamps: [
      /(de)?negad[oa]|rechazad[oa]|improcedente|desfavorable|incompatible|negativo/,
      /no (favorable|procede(nte)?|factible|compatible|aprobad[oa]|autorizad[oa]|apt[oa])/,
    ],
    statements: [
      /se (le )?(niega|deniega|desecha|rechaza)\b|\b(negar|denegar|desechar) (la|el)\b/,
      /(ha sido|fue|queda) (negad|denegad|rechazad|desechad)/,
      buildPhrase`${REFUSAL} (el|la|su) (${GRANTED_PAPER}|solicitud|uso (del? suelo )?(solicitado|pretendido))`,
      buildPhrase`${VERDICT}( como)?[\s:]+${UNFAVORABLE}`,
      /(uso|giro|actividad)( del? suelo)? (solicitad|pretendid)[oa]\b[^.;]{0,90}?\b(prohibid|no (esta |es |se encuentra )?permitid)[oa]\b/,
      /no (es|son) de (autorizarse|otorgarse|concederse|aprobarse)/,
      /(resultado|dictamen|conclusion)[\s:]+no (cumple|acredita)/,
      /se (difiere|suspende|reserva) (la|el) (expedicion|otorgamiento|emision|visto bueno)/,
      /\b(como|es) (insegur[oa]|inhabitable)|debe desalojarse/,
      buildPhrase`no (es|resulta|se considera) (${FAVORABLE}|(estructuralmente )?segur[oa]|habitable)`,
      /no (cumple con|reune|satisface) (las|los) (medidas|condiciones|requisitos)/,
      /riesgo (inminente )?de colapso/,
    ],
    headingWords: [
      /negativ[oa]|(de)?negad[oa]|rechaz|improceden|desfavorable/,
      /no (favorable|procedente|factible|aprobad)|incumplimiento/,
    ],
    validities: ['printed'],
    exceptKeys: ['contrato_arrendamiento', 'poliza_seguro', 'avaluo'],
  },
  {
    reason: 'Parece un documento cancelado o suspendido',
    subtitles: [
      buildPhrase`(${NOTICE} de )?(cancelacion(?! de hipoteca)|revocacion|suspension|clausura|baja de)`,
    ],
    stamps: [
      /(cancelad|revocad|anulad|suspendid|clausurad|rescindid|sustituid)[oa]|sin efectos?|nulo/,
      /(dad[oa] de )?baja definitiva|dad[oa] de baja|movimiento baja/,
    ],
    statements: [
      /se (revoca|declara (la nulidad|nul[oa]))/,
      /(poliza|licencia|recibo|permiso|comprobante|cfdi)\b.{0,30}(ha sido|fue|quedo|ha quedado) (cancelad|revocad|anulad|suspendid)/,
      /\b(su|tu) (poliza|licencia|permiso)\b.{0,200}(ha sido|fue|quedo) (cancelad|revocad)/,
      /dan por (terminado|rescindido)/,
    ],
    headingWords: [/cancelad[oa]|revoca|clausura|rescision/],
    exceptKeys: ['libertad_gravamen'],
  },
  {
    reason: 'Parece un documento cancelado o suspendido',
    largeStamps: [/(cancelad|anulad)[oa]|sin efectos?/],
  },
  {
    reason: 'Parece un aviso o un acta de visita, no {noun}',
    subtitles: [
      /(acta|orden) (circunstanciada|de (visita|inspeccion|verificacion|infraccion)(?!.{0,12}\d))/,
      /citatorio|apercibimiento/,
      /(oficio|acuerdo|notificacion|pliego) de (prevencion|observaciones|requerimiento)/,
    ],
    headings: [
      /(acta|orden) de (visita|inspeccion|verificacion)|prevencion(?! de| y)|requerimiento/,
      /multa\b|boleta de infraccion|recordatorio/,
      /(aviso|notificacion) de (vencimiento|renovacion|refrendo)|carta invitacion/,
    ],
    statements: [
      /se le (previene|requiere) (para|a fin|a efecto|que)/,
      /(recordamos|informamos|notifica(mos)?) que (su|tu)\b.{0,120}(vence|vencio|por vencer|proxim[oa] a vencer)/,
    ],
  },
  {
    reason: 'Parece un pago de derechos o una factura, no {noun}',
    headings: [
      /recibo\b|comprobante (de pago|fiscal)|factura\b/,
      /(orden|ficha|formato( universal| multiple)?) de pago|pase (a|de) caja|aviso de cobro/,
      /estado de cuenta/,
    ],
    stamps: [/pendiente de pago/],
    validities: ['printed', 'none'],
    exceptKeys: [null],
  },
  {
    reason: 'Parece que el pago no se completó',
    stamps: [/rechazad[oa]|declinad[oa]|no pagad[oa]|sin pagar|pendiente( de pago)?|vencido/],
    statements: [
      buildPhrase`${PAYMENT}(rechazad|declinad|fallid|programad|en (proceso|validacion))`,
      buildPhrase`${PAYMENT}no (procesad|aplicad|autorizad|realizad|completad|exitos)`,
      /no (se pudo|pudimos|fue posible) (procesar|realizar|completar|aplicar)/,
      /no (tenemos|se tiene|se ha|hemos) (registrado|recibido) (su|el|tu) pago/,
    ],
    validities: ['paidPeriod'],
  },
  {
    reason: 'Parece un pago parcial. Confirma el periodo que cubre',
    subtitles: [/convenio de pago|(historial|relacion) de (pagos|adeudos|movimientos)/],
    statements: [
      /saldo (pendiente|por (pagar|cubrir)|insoluto|restante)[\s:$]+[1-9]|pago parcial/,
      /abono a cuenta|pago a cuenta|parcialidad (no )?\d{1,2} (de|\/) (?!1\b)\d/,
    ],
    validities: ['paidPeriod'],
    keepsType: true,
  },
];

/** Other papers of a property. They do not apply when an organization's own type fits the paper. */
export const UNRELATED_RULES = [
  {
    reason: 'Parece una constancia de no adeudo, no {noun}',
    subtitles: [/(constancia|certificado|certificacion|carta) de (no )?adeudos?/],
  },
  {
    reason: 'Parece un documento que no está en el catálogo',
    headings: [
      buildPhrase`${GRANTED_PAPER}( municipal| unica| de funcionamiento)? (ambiental|sanitari[oa])`,
      buildPhrase`${GRANTED_PAPER}( municipal| de funcionamiento)? (de|para) ${OTHER_PERMIT_SUBJECT}`,
      buildPhrase`(constancia|diploma|certificado) de ${OTHER_CERTIFICATE_SUBJECT}`,
      /(aviso|constancia|manifestacion|certificado|acta|autorizacion|licencia) de (terminacion de obra|(uso y )?ocupacion)/,
      /visto bueno de seguridad y operacion/,
      /poliza de (fianza|garantia|mantenimiento|cheque)|poliza juridica/,
      /contrato (privado )?de (comodato|subarrendamiento|prestacion|obra|mantenimiento|administracion|trabajo|servicios|comision)/,
      /curriculum|memoria de calculo|estudio de mecanica|reglamento (interno|de condominio)/,
      /(acta|convocatoria) (de|a) asamblea|(gaceta|periodico|diario) oficial|circular\b|boletin/,
      /comunicado|lista de (verificacion|documentos)/,
    ],
  },
  {
    reason: 'El título parece de otro documento. Confirma el tipo',
    mainHeadings: [buildPhrase`${PAPER_NOUN} (de|del|para)\s(?!pago|cobro|ingreso)[a-z]`],
    keepsType: true,
  },
];
