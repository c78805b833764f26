import { getBlockSpan, getLineAt } from '../layout/build-layout.js';
import { isCaption } from '../layout/captions.js';
import { getVerticalGap } from '../layout/geometry.js';
import { findLabel, findLastLabel, getFoldedText, getSentenceBefore } from '../layout/labels.js';
import { compilePhrases, findMatches, hasMatch, removeOverlaps } from '../parsers/phrases.js';

const MAX_SECTION_ROW_COUNT = 7;
const MAX_FIELD_PREFIX_LENGTH = 75;
const LETTERHEAD_LINE_COUNT = 3;
const MAX_ADDRESS_COUNT = 60;

const PARTY =
  /propietari[oa]|contribuyente|solicitante|contratante|asegurad[oa]|titular|arrendador|arrendatari[oa]|inquilin[oa]|fiador|comprador|vendedor|notari[oa]|correduria|perito|valuador|empresa|cliente|receptor|emisor|interesad[oa]|promovente|representante|agente|beneficiari[oa]|acreedor|director|responsable|adquirente|enajenante|destinatari[oa]|remitente/
    .source;
const PLACE =
  /inmueble|predio|establecimiento|negocio|negociacion|finca|riesgo|obra|toma|servicio|suministro|local\b|lote\b|terreno|edificio|edificacion|vivienda|\bcasa\b|\bbien\b|activo\b|instalaciones|unidad economica|bodega|\bnave\b|departamento|almacen|planta|plaza|hotel|restaurante|tienda|solar|fraccion\b/
    .source;

const createRule = (role, reach, source) => ({
  role,
  reach,
  pattern: compilePhrases(new RegExp(source)),
});

const ADDRESS_RULES = [
  createRule(
    'party',
    110,
    String.raw`(domicilio|dom\b|direccion) (fiscal|social|particular|convencional|legal|postal|de (cobro|notif|correspondencia|envio|entrega|facturacion)|para (oir|recibir|notif|efectos|corresp)|del? (la )?(${PARTY}|causante|sociedad|persona|duen[oa]))(.{0,50}(ubicad|sit|situad)[oa] en)?|notificacion(es)?(.{0,40}ubicad[oa] en)?|(senala|designa).{0,60}domicilio(.{0,50}ubicad[oa] en)?`,
  ),
  createRule(
    'party',
    70,
    String.raw`(con|sus|nuestras|las) (despacho|oficinas?|sede|residencia)( ubicad[oa]s?)? en|(notaria|correduria|modulo|ventanilla|dependencia).{0,50}(ubicad|sit)[oa] en|comparables?|ofertas?\b|testigo|muestra|aclaraciones|atencion (a|al|en)|ventanilla|sucursal|lugar de (expedicion|pago)|oficinas? (central|matriz)|linda\b|al (norte|sur|oriente|poniente)|entre( las)?( calles?)?$|esquina( con)?$|vecin[oa] de|(?<!con\s)\bfrente al?$|(junto|contigu[oa]) al?( (inmueble|predio) (de|ubicado en))?$|a un costado del?$|(fiador|garantia|garantiza).{0,90}(ubicad|sit)[oa] en`,
  ),
  createRule(
    'subject',
    110,
    String.raw`ubicacion|\bubic\b|localizacion|situacion del|(ubicad|situad|localizad|instalad|\bsit)[oa]s?\b|se (ubica|localiza|encuentra en)|(domicilio|dom\b|direccion) (del? (la )?(${PLACE})|asegurad|autorizad|comercial|arrendad)|(donde|que) opera|lugar del? (los trabajos|servicio|la obra)|(${PLACE}|propiedad|espacio|area) (asegurad|arrendad|rentad|amparad|valuad|objeto|que se)[a-z]*`,
  ),
  createRule(
    'subject',
    40,
    String.raw`\b(el|la|del|al|un|una|este|esta|su)\s(${PLACE})\b|marcad[oa] con el numero.{0,40}|^(\w{1,4}[.)] )?(${PLACE})( [a-z]+ad[oa])?$`,
  ),
  createRule(
    'owned',
    60,
    String.raw`(domiciliad|radicad|avecindad)[oa] en|(reside|vive|despacha|atiende) en|(con|su|tiene|cuyo) domicilio( (ubicado|sito|el ubicado))?( en)?( el (inmueble|local)| la (casa|finca))?`,
  ),
  createRule(
    'address',
    40,
    String.raw`domicilio|direccion(?! (de|general|municipal))|\bdom\b|^calle( y (numero|no))?$`,
  ),
];
const EXPLICIT_RULES = [
  createRule(
    'subject',
    12,
    `(ubicacion|domicilio|direccion) del? (la )?(${PLACE})|(${PLACE})( [a-z]+)? (ubicad|situad|sit)[oa] en|(${PLACE}) (arrendado|valuado|que se valua|objeto)`,
  ),
];
const OWNER_RULES = [
  createRule(
    'party',
    250,
    String.raw`${PARTY}|propiedad de|a nombre de|representad[oa]|originari[oa]|mexican[oa]`,
  ),
  createRule('subject', 130, `${PLACE}|giro|denominad[oa]`),
];
const SECTION_RULES = [
  createRule(
    'party',
    25,
    String.raw`^(\w{1,4}[.)] )?((datos|informacion)( generales| fiscales)? del? (la )?|persona )(${PARTY})|notificacion|datos fiscales|facturar a`,
  ),
  createRule(
    'subject',
    25,
    String.raw`^(\w{1,4}[.)] )?((datos|informacion|identificacion|descripcion|ficha)( generales)? del? (la )?)?(${PLACE})\b( (o )?[a-z]+)?$|ubicacion|domicilio del? (la )?(${PLACE})`,
  ),
];
const PARTY_CAPTION_PATTERN = compilePhrases(
  new RegExp(String.raw`^(\w{1,4}[.)] )?((el|la) )?(${PARTY}|solicita\b|para$)`),
);
const PLACE_CAPTION_PATTERN = compilePhrases(
  new RegExp(String.raw`^(\w{1,4}[.)] )?(${PLACE}|sitio|objeto|propiedad)\b`),
);
const CONTRACT_PARTY_PATTERN =
  /^(?:nombre del )?(?:asegurad[oa]\b|contratante|arrendador|arrendatari|fiador|solicitante|receptor|comprador|vendedor)/;
const IN_SENTENCE_PATTERN = /\b(?:en|de|del)\s?(?:la\s?|el\s?)?$/;
const LETTER_PATTERN = compilePhrases(
  /\boficio\b|\basunto\b|atentamente|resuelve|dictamina|considerando|le (autoriza|otorga|concede)|\ble (informo|comunico)|en (atencion|respuesta) a|que suscribe/,
);
const CONTACT_PATTERN = compilePhrases(
  /^[^]{0,130}(\btel(efono)?s?\b|(?<!\b(el|la|del|al)\s)presente\b|www|@)/,
);
// "el local de Morelos 15, Centro"
const UNTYPED_ADDRESS_PATTERN =
  /(?<=\b(?:en|de) )(?:\p{Lu}\p{Ll}{2,20} (?:del? )?(?:l[ao]s? )?){1,3}(?:#|[Nn]o\. ?|n[uú]mero )?(?!(?:19|20)\d\d)\d{1,5}(?=, \p{L})/gu;
const ADDRESS_PATTERN = compilePhrases(
  /\b(calle|avenida|av|ave|blvd|boulevard|bulevar|calzada|calz|carretera|carr|camino|privada|priv|cerrada|cda|circuito|cto|paseo|prolongacion|prol|andador|callejon|periferico|libramiento|via)\b\.?\s(?!y\s|de su|publica)[a-z\d.\s]{2,45}?[\s,]+(#\s?|n°\s?|no\.?)?(\d{1,5}\b(?![.,]\d| m\b| de\b)|s\/n|sin numero)/,
);

/**
 * Returns whose address starts at `span`: `subject` for the property that the document is about,
 * `party` for an owner, an office or a neighbour, `neutral` when its label or sentence does not
 * say, and `addressee` when it stands alone in a letter or follows a party's name.
 */
export function getAddressRole(layout, span, title) {
  const line = getLineAt(layout, span.start);
  const label = findLabel(layout, span, { rules: ADDRESS_RULES, peers: [] });
  const role = label?.rule.role;
  if (role === 'party' || role === 'subject') return role;
  if (role === 'owned')
    return (
      findLastLabel(layout, getSentenceBefore(layout, label), OWNER_RULES)?.rule.role ??
      (getLineAt(layout, label.start).block[0].start === label.start ? 'neutral' : 'party')
    );

  const sectionRole = findSectionRole(layout, label ? getLineAt(layout, label.start) : line);
  if (label)
    return (
      sectionRole ??
      (followsContractParty(getLineAt(layout, label.start)) ? 'addressee' : 'neutral')
    );
  return findCaptionRole(layout, span) ?? sectionRole ?? getUnlabelledRole(layout, span, title);
}

/** Under "Asegurado: Ana Ruiz", a plain "Domicilio" is hers; under "Titular", it is the shop's. */
function followsContractParty({ above }) {
  return [above, above?.above].some((line) => line && CONTRACT_PARTY_PATTERN.test(line.folded));
}

/** Reads the caption of a field whose value starts with a name: "Negocio: La Espiga, Roble 88". */
function findCaptionRole(layout, span) {
  const { block } = getLineAt(layout, span.start);
  if (span.start - block[0].start > MAX_FIELD_PREFIX_LENGTH) return undefined;
  const [{ start, left }] = block;
  const above = isInSentence(layout, span) ? undefined : block[0].above;
  const inlineCaption = /^[^:]{1,30}(?=:)|^[^·]{1,30}(?=·)/.exec(
    layout.folded.slice(start, span.start),
  )?.[0];
  const caption = inlineCaption ?? (left ?? above?.left ?? above)?.folded ?? '';
  // An address can also follow a party's name, which is under the caption.
  const outerCaption =
    !inlineCaption && !left && above && !isCaption(above) ? above.above?.folded : undefined;
  if ([caption, outerCaption ?? ''].some((text) => hasMatch(text, PARTY_CAPTION_PATTERN)))
    return 'party';
  return (inlineCaption || left) && hasMatch(caption, PLACE_CAPTION_PATTERN)
    ? 'subject'
    : undefined;
}

function isInSentence(layout, span) {
  return IN_SENTENCE_PATTERN.test(getFoldedText(layout, getSentenceBefore(layout, span)));
}

function getUnlabelledRole(layout, span, title) {
  const line = getLineAt(layout, span.start);
  const isAboveTitle =
    title?.prominence >= 1 && line.page === title.line.page && line.y < title.line.y;
  const isLetterhead =
    isAboveTitle ||
    (!isInSentence(layout, span) &&
      layout.lines.slice(0, LETTERHEAD_LINE_COUNT).includes(line) &&
      !title);
  const isContact = hasMatch(
    layout.folded.slice(span.end, getBlockSpan(line).end + 60),
    CONTACT_PATTERN,
  );
  if (isLetterhead || isContact) return 'party';
  const isAlone = !isInSentence(layout, span) && span.start - line.start < 3;
  return !isAlone || !hasMatch(layout.folded, LETTER_PATTERN) ? 'neutral' : 'addressee';
}

/** Whether the address at `span` has a label that can only mean the document's property. */
export function hasExplicitLabel(layout, span) {
  return findLabel(layout, span, { rules: EXPLICIT_RULES, peers: [] }) !== undefined;
}

/** Returns `{ start, end, role }` for every street address, whether or not it is in the portfolio. */
export function findAddresses(layout, title) {
  const spans = [
    ...findMatches(layout.folded, ADDRESS_PATTERN),
    ...findMatches(layout.text, UNTYPED_ADDRESS_PATTERN),
  ];
  return removeOverlaps(spans)
    .filter(({ text }) => !text.includes('\n'))
    .slice(0, MAX_ADDRESS_COUNT)
    .map((span) => ({ ...span, role: getAddressRole(layout, span, title) }));
}

/** Looks above a field for a caption such as "Datos del propietario". */
function findSectionRole(layout, fieldLine) {
  let line = fieldLine;
  for (let rowCount = 0; rowCount < MAX_SECTION_ROW_COUNT; rowCount += 1) {
    if (!line.above || getVerticalGap(line.above, line) > 3) return undefined;
    line = line.above;
    const label = line.text.length < 60 && findLastLabel(layout, line, SECTION_RULES);
    if (label) return label.rule.role;
  }
  return undefined;
}
