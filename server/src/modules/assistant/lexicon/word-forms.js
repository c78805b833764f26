import { expandPatterns, splitWordList } from './patterns.js';

export const DEFINITE_ARTICLES = splitWordList('el la los las');
export const WORDS_FOR_ALL = splitWordList('todo toda todos todas');
export const FIRST_PERSON_PLURAL = /mos\b/;
export const PLURAL_NOUN_PHRASE = /^\w+s\b/;

/** Words that a phrase or a name may contain or omit without changing its meaning. */
export const CONNECTOR_WORDS = new Set(
  splitWordList('el la los las lo de del se le les nos su sus'),
);

/** Words that stand for a property, or for several, that was mentioned earlier. */
export const SINGULAR_PRONOUNS = splitWordList('le su sus ahi alli tiene trae');
export const PLURAL_PRONOUNS = splitWordList('les sus ahi alli tienen traen pagan');

/** Also the misspellings that are too short or too ambiguous for `findClosestWord`. */
const ABBREVIATION_PATTERNS = {
  que: 'q, k, ke, qe, qu',
  por: 'x',
  de: 'd',
  para: 'pa, pal, pra',
  porque: 'xq, pq, xk, porq',
  tambien: 'tmb, tb, tbn',
  como: 'cmo',
  cuando: 'cdo, cndo, qndo',
  cuanto: 'cto, cnto, qnto, cuato, canto',
  cuantos: 'ctos, cntos, ctas, cntas, qntos',
  quien: 'qn, kn',
  donde: 'dnd, dnde, onde',
  esta: 'ta, sta',
  estan: 'stan',
  documento: 'doc, docto, dcto, docu',
  documentos: 'docs, doctos, dctos, docus, dcs',
  expediente: 'exp, expte, exped',
  tramites: 'tram, trams',
  sucursal: 'suc',
  sucursales: 'sucs',
  edificio: 'edif, edf',
  corporativo: 'corp, corpo',
  bodega: 'bod',
  plaza: 'pza, plz',
  residencial: 'res, resid',
  oficinas: 'ofnas, ofis, ofic, ofna, ofi, ofs',
  inmuebles: 'inm, inms, props, prop',
  proximos: 'prox, proxs, sig, sigs, sgtes',
  ultimos: 'ult, ults',
  vencimiento: 'vto, vcto, vencim',
  vencidos: 'venc, vdos',
  vigente: 'vig',
  faltantes: 'falt',
  pendientes: 'pend, pdte, pdtes, ptes',
  renovacion: 'renov, reno',
  aprobacion: 'aprob',
  responsable: 'resp',
  proteccion: 'prot, protec, protecc',
  funcionamiento: 'func, funci, fun, fto, funcion',
  construccion: 'const, constr',
  arrendamiento: 'arrend, arrto',
  certificado: 'cert, certif',
  catastral: 'cat',
  clave: 'cve',
  direccion: 'dir, direc, dom',
  numero: 'num, nro',
  estado: 'edo',
  ciudad: 'cd',
  municipio: 'mpio',
  avenida: 'av, ave',
  boulevard: 'blvd, bulevar',
  santa: 'snta',
  santo: 'sto',
  general: 'gral',
  semanas: 'sem, sems',
  ano: 'anio',
  anos: 'anios',
  2: 'ii',
  3: 'iii',
  4: 'iv',
};

export const FULL_WORDS_BY_ABBREVIATION = new Map(
  Object.entries(ABBREVIATION_PATTERNS).flatMap(([word, patterns]) =>
    expandPatterns(patterns).map((abbreviation) => [abbreviation, word]),
  ),
);

/** Abbreviations that depend on punctuation or on an adjacent number. */
export const SHORTHANDS = [
  [/(?<=\d) ?k\b/g, 'mil'],
  [/(?<=\d)(d| ?d[ia]?s)\b/g, 'dias'],
  [/\bc\/u\b/g, 'cada uno'],
  [/\bc\//g, 'con'],
  [/\bs\/(?!n\b)/g, 'sin'],
  [/\bp\//g, 'para'],
  [/(#|\bno\.) ?(?=de\b)/g, 'numero'],
  [/\+ ?(?=de\b|car|barat)/g, 'mas'],
];

/** Returns `[word, number]` for each of `words`, counting from `firstValue` by `step`. */
function assignNumbers(words, firstValue, step) {
  return splitWordList(words).map((word, index) => [word, firstValue + index * step]);
}

export const NUMBERS_BY_WORD = new Map([
  ...assignNumbers(
    `dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciseis
    diecisiete dieciocho diecinueve veinte veintiuno veintidos veintitres veinticuatro veinticinco
    veintiseis veintisiete veintiocho veintinueve`,
    2,
    1,
  ),
  ...assignNumbers('treinta cuarenta cincuenta sesenta setenta ochenta noventa cien', 30, 10),
  ...assignNumbers(
    `ciento doscientos trescientos cuatrocientos quinientos seiscientos setecientos ochocientos
    novecientos`,
    100,
    100,
  ),
  ['veintiun', 21],
  ['mitad', 50],
]);

export const MULTIPLIERS_BY_WORD = new Map([
  ['mil', 1e3],
  ['millon', 1e6],
  ['millones', 1e6],
  ['mdp', 1e6],
]);

export const NICKNAMES_BY_NAME = new Map(
  Object.entries({
    adriana: 'adri',
    alberto: 'beto',
    alejandra: 'ale',
    alejandro: 'alex, ale',
    alfonso: 'poncho',
    antonio: 'tono, tony',
    beatriz: 'bety, bea',
    carlos: 'charly',
    cecilia: 'ceci',
    claudia: 'clau',
    cristina: 'cris',
    daniel: 'dani',
    daniela: 'dani',
    eduardo: 'lalo',
    enrique: 'quique, kike',
    fernanda: 'fer',
    fernando: 'fer',
    francisco: 'paco, pancho',
    gabriel: 'gabo',
    gabriela: 'gaby',
    gerardo: 'gera',
    guadalupe: 'lupe, lupita',
    guillermo: 'memo',
    gustavo: 'tavo, gus',
    ignacio: 'nacho',
    isabel: 'isa',
    javier: 'javi',
    jesus: 'chuy, chucho',
    jose: 'pepe',
    leticia: 'lety',
    lucia: 'lucy',
    manuel: 'manolo, manu',
    mauricio: 'mau',
    monica: 'moni',
    montserrat: 'montse, monse',
    natalia: 'naty',
    paola: 'pao',
    patricia: 'paty',
    paulina: 'pau',
    rafael: 'rafa',
    ricardo: 'richi',
    roberto: 'beto',
    rodrigo: 'rodri',
    rosario: 'chayo',
    salvador: 'chava',
    santiago: 'santi',
    sebastian: 'sebas',
    sergio: 'checo',
    sofia: 'sofi',
    teresa: 'tere',
    veronica: 'vero',
    ximena: 'xime',
  }),
);
