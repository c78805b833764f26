import { EXPLICIT_TOTAL_LABELS } from './shared-labels.js';

export default {
  key: 'poliza_seguro',
  noun: 'la póliza',
  topic: /poliza|\bseguro\b/,
  titles: [
    /caratula de (la )?poliza/,
    /poliza (de seguro|de danos|de incendio|de responsabilidad|multiple|paquete|empresarial|integral)/,
    /certificado (individual )?de (seguro|cobertura)/,
    /seguro (de |contra |para )?(danos|incendio|responsabilidad civil|casa|hogar|inmueble|edificio|multiple|empresa|paquete|integral|todo riesgo|negocio|pyme|patrimonial)/,
    /(multiple|paquete) (empresarial|familiar)/,
  ],
  issuerTitles: [/poliza/, /(numero|no|num) de poliza/, /^(tu|su|mi) poliza( no)?( \S*\d)?$/],
  declarations: [
    /esta es (tu|su) poliza/,
    /prima (neta|total|anual)|tiene contratad[oa] (la|una|el|un) (poliza|seguro)/,
  ],
  issuers: [/seguros\b|asegurador|sumas? aseguradas?/],
  terms: [
    /poliza/,
    /sumas? aseguradas?|limite (unico|maximo|de responsabilidad)/,
    /deducible/,
    /\bprima\b/,
    /incendio|terremoto|responsabilidad civil/,
    /cobertura/,
    /coaseguro|siniestro/,
    /contratante|asegurado\b/,
    /ubicacion del riesgo|agente/,
  ],
  lookalikes: [
    {
      reason: 'Parece un seguro que no cubre un inmueble',
      subjects: [
        /seguro (de |para )?(auto|vehiculo|vida|viaje|flotilla|transporte|accidentes)|automoviles/,
        /gastos medicos mayores|(datos|descripcion) del vehiculo|vehiculo asegurado|\bplacas\b/,
        /\bmarca\W{1,3}(tipo\W{1,3})?modelo/,
      ],
      unless: /ubicacion (del riesgo|asegurada)|inmueble|edificio|multiple empresarial/,
    },
    {
      reason: 'Parece un endoso o un aviso, no la póliza',
      mainHeadings: [/endoso/],
      headings: [
        /endoso(?! (no )?\d{1,3}\b|$)/,
        /(aviso|carta|invitacion|oferta|recordatorio) de (renovacion|vencimiento|cobertura)/,
        /carta cobertura|condiciones generales|(reporte|aviso|declaracion) de siniestro/,
        /recibo de prima/,
      ],
    },
  ],
  requiresNumber: true,
  hasAnnexes: true,
  validity: 'printed',
  maxValidityYears: 5,
  selfNames: /poliza|seguro|cobertura|contrato|proteccion|protegid|certificado/,
  amountLabels: [
    /prima (anual )?(total|con (iva|impuestos))|total de (la )?prima|(costo|precio|pago) (total|anual|del seguro)/,
    ...EXPLICIT_TOTAL_LABELS,
    /prima(?! neta)/,
  ],
  referenceLabels: [/poliza( nueva|.{0,20}con el)?/, /contrato( de seguro)?|certificado/],
  fields: { insuredSum: /sumas? aseguradas?|limite (unico|maximo|de responsabilidad)/ },
  phraseFields: { insurer: /(?<=^|\n)[^\d\n:,]{0,30}?(seguros|aseguradora)\b[^,\n]{0,40}/ },
};
