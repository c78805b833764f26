import { buildPhrase } from '../parsers/phrases.js';
import { PAYMENT_DATE_LABELS, RECEIPT_NUMBER_LABELS, TOTAL_LABELS } from './shared-labels.js';

// Most utilities have an acronym with "APA" (agua potable y alcantarillado): SIAPA, OAPAS, JUMAPA.
const APA_ACRONYM =
  /[cjos][a-z]{0,3}apa[a-z]{0,3}(?<!capas?|chapa|chapala|capaz|chiapas|solapas?|jalapa)/;
const OTHER_ACRONYM = /sacmex|segiagua|sadm|cesp[temn]e?|jmas|cmas|simas|interapas|aguakan|ceas?/;

export default {
  key: 'agua',
  noun: 'el recibo del agua',
  isMunicipal: true,
  topic: /\baguas?\b/,
  titles: [
    /(recibo|boleta|comprobante|pago)( oficial| anual)?( de pago)?( del?| por)?( los)?( servicios?| consumo| derechos)?( de)? agua/,
    /(derechos por (el )?)?(suministro|servicios?|consumo) de agua/,
    /agua (potable|y (drenaje|alcantarillado|saneamiento))/,
  ],
  issuerTitles: [
    /(recibo|comprobante|boleta|ticket|factura\b)( oficial| de (pago|caja))?|aviso recibo/,
  ],
  declarations: [
    /(suministro|servicios?|consumo|derechos|cuota fija) de agua|servicios hidraulicos/,
    /\nagua\n[^]{0,60}\n(drenaje|alcantarillado|saneamiento)/,
  ],
  issuers: [
    /(sistema|comision|junta|organismo|servicios?|comite|operadora|direccion)\b.{0,50}\baguas?\b/,
    /\baguas del?\b|agua de [a-z]|organismo operador|hidrosistema|servicios hidraulicos/,
    buildPhrase`\b(${APA_ACRONYM}|${OTHER_ACRONYM})\b`,
  ],
  terms: [
    /\bagua/,
    /drenaje|alcantarillado/,
    /saneamiento/,
    /medidor/,
    /\blect(ura|\.)/,
    /consumo|\bm3\b/,
    /\btoma\b/,
    /total pagado|(fecha|forma|medio) de pago/,
  ],
  lookalikes: [
    {
      reason: 'Parece el recibo de otro servicio, no el del agua',
      subjects: [/kwh|energia electrica|electricidad|gas (natural|l p)|telefonia|internet/],
      unless: /agua/,
    },
    {
      reason: 'Parece otro trámite o cobro, no el recibo del agua',
      headings: [
        /(dictamen|constancia|certificado|carta) de factibilidad/,
        /contrato de (adhesion|prestacion|servicio|suministro)/,
      ],
      subjects: [
        /garrafon|\bpipas?\b|agua purificada|cuota (ordinaria )?(de mantenimiento|condominal)/,
        /^(administracion del )?condominio|derechos de (conexion|incorporacion)/,
      ],
      unless: /lectura|alcantarillado/,
    },
    {
      reason: 'Parece otro trámite o cobro, no el recibo del agua',
      subjects: [
        /\n(reconexion|(cambio|instalacion|reposicion) de (medidor|toma)|contratacion de|multa por)/,
      ],
      unless: /consumo|lectura|cuota fija/,
    },
  ],
  validity: 'paidPeriod',
  isDeliveredToProperty: true,
  selfNames: /recibo|boleta|comprobante/,
  issueLabels: PAYMENT_DATE_LABELS,
  alwaysHasAmount: true,
  amountLabels: TOTAL_LABELS,
  referenceLabels: RECEIPT_NUMBER_LABELS,
  fields: {
    accountNumber: /((numero|no|num) de )?(cuenta|contrato)|\bnis\b|(numero|no|num) de servicio/,
    consumption: /consumo( del periodo| facturado)?|volumen( estimado)?/,
  },
};
