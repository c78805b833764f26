/** The wording that says whose address follows. */
import { compileLabelRules } from '../layout/labels.js';
import { compilePhrases, listWords, buildPhrase } from '../parsers/phrases.js';

const CONTRACT_PARTY = listWords(`asegurado, asegurada, contratante, arrendador, arrendatario,
  arrendadora, arrendataria, fiador, comprador, compradora, vendedor, vendedora, peticionario,
  solicitante, receptor`);
const OTHER_PARTY =
  listWords(`propietario, propietaria, contribuyente, causante, titular, inquilino,
  inquilina, notario, notaria, correduria, perito, valuador, empresa, sociedad, cliente, emisor,
  interesado, interesada, promovente, representante, agente, beneficiario, acreedor, director,
  responsable, adquirente, enajenante, destinatario, remitente`);
const PARTY = compilePhrases(CONTRACT_PARTY, OTHER_PARTY);
const PLACE_NOUN =
  listWords(`inmueble, predio, establecimiento, negocio, negociacion, finca, riesgo,
  obra, toma, servicio, suministro, local, lote, terreno, edificio, edificacion, vivienda, casa, bien,
  activo, instalacion, instalaciones, unidad economica, bodega, nave, departamento, almacen, planta,
  plaza, hotel, restaurante, tienda, solar, fraccion`);
const PLACE = buildPhrase`${PLACE_NOUN}(\b|(?=del?\b))`;

const ITEM_START = /^(\w{1,4}[.)] )?/;
const ADDRESS = /domicilio|\bdom\b|direccion/;
const LOCATED = /(ubicad|situad|localizad|instalad|\bsit)[oa]s?\b/;
const GUARANTEE =
  /(\ben|como) garantia|garantiza|fiadora? (es|declara|senala|acredita|manifiesta)\b/;
const OF_THE = /del? (la )?/;

/** `owned` is an address "of" whichever noun precedes it, and `plain` has no owner at all. */
export const ADDRESS_RULES = compileLabelRules([
  {
    role: 'party',
    reach: 110,
    phrases: [
      buildPhrase`${ADDRESS} (fiscal|social|particular|convencional|legal|postal)|asiento social`,
      buildPhrase`${ADDRESS} de (cobro|notif|correspondencia|envio|entrega|facturacion)`,
      buildPhrase`${ADDRESS} para (oir|recibir|notif|efectos|corresp)`,
      buildPhrase`${ADDRESS} ${OF_THE}(${PARTY}|persona|duen[oa])`,
      /\bnotif(icacion(es)?)?\b|notificar en|notificamos|(senala|designa).{0,60}domicilio/,
    ].map((label) => buildPhrase`${label}(.{0,50}${LOCATED} en)?`),
  },
  {
    role: 'party',
    reach: 70,
    phrases: [
      buildPhrase`(con|sus|nuestras|las) (despacho|oficinas?|asiento|sede|residencia)( ${LOCATED})? en`,
      buildPhrase`(notaria|correduria|modulo|ventanilla|dependencia).{0,50}${LOCATED} en`,
      buildPhrase`(comparable|\boferta|referencia de mercado).{0,60}(${LOCATED} en|${PLACE})`,
      buildPhrase`${PLACE} (vecin[oa]|colindante|contigu[oa])(.{0,20}${LOCATED})?|condusef`,
      /pagar(an?)?\b.{0,80}\ben$/,
      buildPhrase`${GUARANTEE}.{0,90}(${LOCATED} en|${PLACE})`,
      /unidad (especializada )?de atencion.{0,30}|aclaraciones|atencion (a|al|en)|ventanilla|sucursal|oficinas? (central|matriz|corporativ)/,
      /correspondencia|cobr(ar|o) en|recib[a-z]+ avisos|enviar.{0,12}\ba$/,
      /lugar de (expedicion|pago)|vecin[oa] de|comparables?|ofertas?\b|testigo|muestra/,
      /linda\b|al (norte|sur|oriente|poniente)|entre( las)?( calles?)?$|esquina( con)?$/,
      /(?<!con\s)\bfrente al?$|a un costado del?$/,
      /(junto|contigu[oa]) al?( (inmueble|predio) (de|ubicado en))?$/,
    ],
  },
  {
    role: 'subject',
    reach: 110,
    phrases: [
      LOCATED,
      /ubicacion|\bubic\b|localizacion|situacion del|se (ubica|localiza|encuentra en)/,
      /(donde|que) opera|(funcionar?|operar) en$|da en (renta|arrendamiento)$/,
      /es (materia|objeto) del? (este )?(acto|contrato)$|lugar del? (los trabajos|servicio|la obra)/,
      buildPhrase`${ADDRESS} (${OF_THE}${PLACE}|asegurad|autorizad|comercial|arrendad|que ampara)`,
      buildPhrase`(${PLACE}|propiedad|espacio|area) ((asegur|arrend|rent|ampar|valu)ad[oa]|objeto|que se)`,
    ],
  },
  {
    role: 'subject',
    reach: 40,
    phrases: [
      buildPhrase`\b(el|la|del|al|un|una|este|esta|su)\s${PLACE}`,
      buildPhrase`${ITEM_START}${PLACE}( [a-z]+[ai]d[oa])?$`,
      /marcad[oa] con el numero.{0,40}/,
    ],
  },
  {
    role: 'owned',
    reach: 60,
    phrases: [
      /(domiciliad|radicad|avecindad)[oa] en|(reside|vive|despacha|atiende) en/,
      buildPhrase`(con|su|tiene|cuyo) domicilio( (el )?${LOCATED})?( en)?( (el|la) ${PLACE})?`,
    ],
  },
  {
    role: 'plain',
    reach: 40,
    phrases: [/domicilio|direccion(?! (de|general|municipal))|\bdom\b|^calle( y (numero|no))?$/],
  },
]);

export const EXPLICIT_RULES = compileLabelRules([
  {
    reach: 12,
    phrases: [
      buildPhrase`(ubicacion|${ADDRESS}) ${OF_THE}${PLACE}`,
      buildPhrase`${PLACE}( [a-z]+)? ${LOCATED} en`,
      buildPhrase`${PLACE} (arrendado|valuado|que se valua|objeto)`,
    ],
  },
]);

export const OWNER_RULES = compileLabelRules([
  {
    role: 'party',
    reach: 250,
    phrases: [PARTY, /propiedad de|a nombre de|(representad|originari|mexican)[oa]/],
  },
  { role: 'subject', reach: 130, phrases: [PLACE, /giro|denominad[oa]/] },
]);

const SECTION_START = buildPhrase`(datos|informacion|identificacion|descripcion|ficha)( generales)? ${OF_THE}`;

export const SECTION_RULES = compileLabelRules([
  {
    role: 'party',
    reach: 25,
    phrases: [
      buildPhrase`${ITEM_START}(${SECTION_START}|persona )${PARTY}`,
      /notificacion|datos fiscales|facturar a/,
    ],
  },
  {
    role: 'subject',
    reach: 25,
    phrases: [
      buildPhrase`${ITEM_START}${SECTION_START}?${PLACE}( (o )?[a-z]+)?$`,
      buildPhrase`ubicacion|domicilio ${OF_THE}${PLACE}`,
    ],
  },
]);

const COMPANY_SUFFIX = /\bs a( p i| b)? de c v\b|\bs de r l\b( de c v)?|,\s?s\.\s?[ac]\./;

/** What an address without a label belongs to: the party, place or activity named last before it. */
export const ANTECEDENT_RULES = compileLabelRules([
  { role: 'party', reach: 45, phrases: [PARTY, COMPANY_SUFFIX] },
  { role: 'subject', reach: 45, phrases: [PLACE, /giro|\bopera|funcion|\bpara\s[a-z]+[aei]r\b/] },
]);

/** "Grupo Altiplano, S.A. de C.V., Roble 88", or "la compradora, que factura en Roble 88". */
export const PARTY_NAME_END_PATTERN = buildPhrase`(${COMPANY_SUFFIX}|${PARTY})(\.?,\s?(que|quien|cuy[oa])\s[a-z\s]{3,30}\ben)? $`;
export const PARTY_CAPTION_PATTERN = buildPhrase`${ITEM_START}((el|la) )?(${PARTY}|solicita\b|para$)`;
export const PLACE_CAPTION_PATTERN = buildPhrase`${ITEM_START}(${PLACE}|(sitio|objeto|propiedad)\b)`;
export const CONTRACT_PARTY_PATTERN = buildPhrase`^(nombre del )?${CONTRACT_PARTY}a?\b`;

const ISSUER =
  listWords(`ayuntamiento, tesoreria, secretaria, sistema de, junta, comision, organismo,
  instituto, registro publico, notaria, correduria`);
export const ISSUER_PATTERN = buildPhrase`^(h )?${ISSUER}\b`;
export const LETTER_PATTERN = compilePhrases(
  /\boficio\b|\basunto\b|atentamente|que suscribe|en (atencion|respuesta) a/,
  /resuelve|dictamina\b|considerando|\ble (autoriza|otorga|concede|informo|comunico)/,
);
export const CONTACT_PATTERN = buildPhrase`^[^]{0,130}(\btel(efono)?s?\b|(?<!\b(el|la|del|al)\s)presente (\n|$)|www|@)`;

const STREET_TYPE = listWords(`calle, avenida, av, ave, blvd, boulevard, bulevar, calzada, calz,
  carretera, carr, camino, privada, priv, cerrada, cda, circuito, cto, paseo, prolongacion, prol,
  andador, callejon, periferico, libramiento, via, brecha, retorno`);
const STREET_NAME = /(?!y\s|de su|publica)[a-z\d.\s]{2,45}?/;
const HOUSE_NUMBER = /(#\s?|n°\s?|no\.?)?\d{1,5}\b(?![.,]\d| m\b| de\b)|s\/n|sin numero/;

export const TYPED_ADDRESS_PATTERN = buildPhrase`\b${STREET_TYPE}\.?\s${STREET_NAME}[\s,]+${HOUSE_NUMBER}`;
/** Describes a place without a house number: "su predio sobre el Eje Norte". */
export const PLACE_DESCRIPTION_PATTERN = buildPhrase`\b${PLACE}( \d+)? (sobre\b|con (frente|clave)|marcad[oa]|(del?|en) (la )?(${STREET_TYPE}|eje|km)\b)`;
/** Matches printed text, because only capitals mark the street in "el local de Morelos 15, Centro". */
export const UNTYPED_ADDRESS_PATTERN =
  /(?<=\b(?:en|de) )(?:\p{Lu}\p{Ll}{2,20} ){1,3}(?:#|[Nn]o\. ?)?(?!(?:19|20)\d\d)\d{1,5}(?=, \p{L})/gu;
