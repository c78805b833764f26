import { compilePhrases } from '../parsers/phrases.js';

export default {
  key: 'contrato_arrendamiento',
  noun: 'el contrato',
  topic: /arrendamiento|alquiler/,
  titles: [
    /((resumen|hoja) de )?(terminos|condiciones)( [a-z]+)? del? arrendamiento/,
    /(contrato|caratula|convenio|acuerdo)( privado| mercantil| civil)?( del contrato)? de (arrendamiento|renta|alquiler)/,
    /^(arrendamiento|alquiler) (de (finca|casa|local|oficina|bodega|nave|departamento|inmueble|terreno|vivienda)|comercial|industrial|habitacional)/,
  ],
  declarations: [
    /como arrendador.{0,300}como arrendatari/,
    /celebran (el presente |este |un )?contrato de arrendamiento/,
    /\b(da|dan|otorga|concede|entrega) en (arrendamiento|renta)|uso y goce temporal/,
  ],
  issuers: [],
  terms: [
    /arrendador/,
    /arrendatari|inquilin/,
    /\brenta\b|mensualidades/,
    /deposito/,
    /fiador|obligado solidario/,
    /subarr/,
    /forzos[oa]/,
    /rescision|desocupa/,
  ],
  lookalikes: [
    {
      reason: 'Parece un documento relacionado con la renta, no el contrato',
      headings: [
        /convenio (modificatorio|de (terminacion|rescision|desocupacion|prorroga|modificacion|transaccion))/,
        /adendum|addendum|adenda/,
        /carta (de )?intencion|(contrato de )?promesa de/,
        /(aviso|carta|notificacion) de (terminacion|incremento|no renovacion|rescision|desocupacion|aumento)/,
        /acta de entrega|recibo de (renta|arrendamiento|deposito)/,
      ],
    },
    {
      reason: 'Parece la renta de un bien que no es un inmueble',
      subjects: [
        /arrendamiento (puro|financiero|de (equipo|vehiculo|maquinaria|bienes muebles|auto|mobiliario))/,
      ],
      unless: /(inmueble|local|casa|bodega|oficina) (arrendad|objeto)/,
    },
  ],
  hasAnnexes: true,
  validity: 'printed',
  maxValidityYears: 30,
  selfNames: /contrato|arrendamiento/,
  durationLabels: [/plazo|termino/],
  issueLabels: [
    /fecha de (firma|celebracion)|firma(n|do|ron)?\b|suscri(ben?|to)|se celebra/,
    /^(este |el presente )?contrato.{0,55}(de|con) fecha/,
  ],
  alwaysHasAmount: true,
  amountLabels: [
    compilePhrases(
      /renta (base |fija |neta |inicial )?(mensual|por mes|al mes)|mensualidad/,
      /(precio|importe|monto|pago) (mensual|de (la )?renta|del arrendamiento)|mensualmente/,
      /(pension|contraprestacion|alquiler) (rent[a-z]+|mensual)/,
    ),
    /renta\b(?! anual)|alquiler|contraprestacion/,
    /pagara|se obliga a pagar/,
  ],
  otherAmountLabels: [
    /deposito.{0,80}|garantia.{0,60}|mantenimiento( de)?|pena convencional.{0,60}|renta anual/,
    /(con|incluido el|incluye) i v a|i v a incluido/,
  ],
  otherAmountSuffixes: [/^(\s\([^)]*\))? (anual|al ano|por (m2|metro|dia))/],
  referenceLabels: [/contrato/],
  fields: {
    landlord: /((la|el|parte) )?arrendadora?(?=:|$)|como arrendadora?/,
    tenant: /((la|el|parte) )?(arrendatari|inquilin)[oa](?=:|$)|como (arrendatari|inquilin)[oa]/,
    deposit: /deposito/,
  },
  partyFields: { landlord: /arrendador/, tenant: /arrendatari|inquilin/ },
};
