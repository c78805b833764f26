import { buildPhrase, compilePhrases } from '../parsers/phrases.js';
import { LAND_AREA_LABEL, REGISTRY_FOLIO_LABEL } from './shared-labels.js';

const TRANSFER_ACT = compilePhrases(
  /compra venta|donacion|adjudicacion|permuta|dacion en pago/,
  /tra(n?smision|n?slacion) de (la )?(propiedad|dominio)/,
  /aportacion de(l| un)? (bien|inmueble)|titulo de propiedad|usucapion/,
  /prescripcion (positiva|adquisitiva)/,
);

export default {
  key: 'escritura',
  noun: 'la escritura',
  topic: /escritura|testimonio|protocolo/,
  titles: [
    /escritura (publica|numero|num\b|no\b|n°|de (compra|donac|adjud|propied)|\d)/,
    /^testimonio$|(primer|segundo|tercer|ulterior) testimonio/,
    /testimonio (de (la )?escritura|notarial|del instrumento)/,
    /instrumento (publico|notarial|numero|num\b|no\b|\d)|acta (notarial|numero)/,
    /titulo de propiedad/,
  ],
  declarations: [
    /volumen.{0,50}(instrumento|escritura) numero/,
    /ante mi\b|notari[oa]\b.{0,60}ha(ce|go) constar|\byo\b.{0,90}notari/,
  ],
  issuers: [/notari[oa]/],
  terms: [
    TRANSFER_ACT,
    /vendedor|enajenante|donante|transmitente/,
    /comprador|adquirente|donatari|adjudicatari/,
    /protocolo|apendice/,
    /volumen|\btomo\b|\blibro\b/,
    /comparec/,
    /doy fe/,
    /eviccion/,
    /clausulas/,
  ],
  lookalikes: [
    {
      reason: 'Parece un acto notarial distinto de la escritura de propiedad',
      subjects: [
        /poder (general|especial|notarial|irrevocable)|testamento|fe de hechos|acta constitutiva/,
        /acta de asamblea/,
        /constitucion de (una |la |un |del )?(sociedad|servidumbre|hipoteca|regimen|usufructo)/,
        /(cancelacion|liberacion|extincion) (total |parcial )?de (la )?(hipoteca|gravamen|garantia)/,
        /apertura de credito|mutuo con|reconocimiento de adeudo|garantia hipotecaria/,
        /constituye (una )?(hipoteca|servidumbre)|ratificacion de firmas/,
        /contrato de (arrendamiento|comodato)/,
      ],
      // A mortgage recalls the purchase by which the debtor acquired the property.
      unless: buildPhrase`(?<!adquiri(o|do|eron).{0,60})(${TRANSFER_ACT}|\bvende\b)`,
    },
    {
      reason: 'Parece un contrato privado o un aviso, no la escritura',
      headings: [
        /(primer |segundo )?aviso preventivo|(boleta|constancia) de (inscripcion|registro)/,
      ],
      statements: [
        /se (tramita|encuentra en tramite) la escritura|escritura\b.{0,40}en tramite de firma/,
      ],
      subjects: [/promesa de (compra|venta)|contrato privado de/],
      unless: /ante mi\b|testimonio|protocolo/,
    },
  ],
  requiredEvidence: {
    phrase: buildPhrase`${TRANSFER_ACT}|\bvende|enajena|en venta|adquiere`,
    reason: 'No encontramos el acto que transmite la propiedad',
  },
  hasAnnexes: true,
  validity: 'none',
  selfNames: /escritura|instrumento|acta/,
  issueLabels: [
    /otorgamiento|fecha del? (la )?(escritura|firma|instrumento|acto|operacion)/,
    /^(lugar y )?fecha$|^en\s.{3,120}(\ba|\bal|a los|\bel|\bdel|\bdia)$/,
    /(,|siendo.{0,60}) (a|a los|el|d?el dia)$/,
  ],
  alwaysHasAmount: true,
  amountLabels: [
    compilePhrases(
      /precio(?! (anterior|por metro|unitario))|contraprestacion|(venta|operacion) se (hace|realiza|pacta|celebra)/,
      /(valor|monto|importe) de (la |esta )?(operacion|compraventa|transmision|adjudicacion|donacion)/,
    ),
  ],
  otherAmountLabels: [/(adquirio|adquirieron|compro).{0,400}precio/],
  referenceLabels: [
    /escritura( publica)?|instrumento( publico| notarial)?|acta( notarial)?|^numero/,
  ],
  fields: {
    notary: /ante mi|\byo\b|notari[oa](?=:|$)/,
    seller: /(parte )?(vendedora?|enajenante|transmitente|donante)(?=:|$)/,
    buyer: /(parte )?(compradora?|adquirente|donatari[oa])(?=:|$)|a favor de/,
    registryFolio: REGISTRY_FOLIO_LABEL,
    landArea: LAND_AREA_LABEL,
  },
  partyFields: { seller: /vendedor|enajenante|donante/, buyer: /comprador|adquirente|donatari/ },
  phraseFields: { legalAct: TRANSFER_ACT },
};
