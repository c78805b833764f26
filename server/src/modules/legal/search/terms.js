import { normalizeText } from '@lindero/domain/text';
import { LRUCache } from 'lru-cache';
import snowball from 'snowball-stemmers';

const FUNCTION_WORDS = `a al algo algun alguna algunas alguno algunos ante aquel aquella aquellas
  aquellos aqui asi aun aunque cada como con cual cuales cualquier cualquiera cuando cuya cuyas cuyo
  cuyos de del demas desde dicha dichas dicho dichos donde e el ella ellas ello ellos en entonces
  entre esa esas ese eso esos esta estas este esto estos la las le les lo los mas me mi mia mio mis
  misma mismas mismo mismos muy ni no nos nosotros nuestra nuestras nuestro nuestros o para pero por
  porque pues que quien quienes se segun si sino sobre solo su sus tal tambien tan te toda todas
  todo todos tu u un una unas uno unos y ya yo`;
const AUXILIARY_VERBS = `debe debemos deben debera deberan deberia debo era eran es estaba estamos
  estan estar estoy fue fuere fueron ha haber habia hace hacemos hacen hacer hago han hay haya hayan
  he hemos hubiere podemos podra podran podria pueda puedan puede pueden puedo sea sean ser sera
  seran seria sido somos son soy tendra tendran tenemos tener tenga tengan tengo tenia tiene tienen
  va vamos van voy`;
const CONVERSATIONAL_WORDS = `ahora ahorita alguien buenas dice dicen dijeron dijo dime duda
  exactamente explicame favor gracias hola necesitamos necesito oye oiga onda pasa porfa pregunta q
  queremos quiere quieren quiero quisiera saber todavia verdad`;

const STOP_WORDS = new Set(
  [FUNCTION_WORDS, AUXILIARY_VERBS, CONVERSATIONAL_WORDS].flatMap((words) => words.split(/\s+/)),
);

// Snowball separates "devuelve" and "devolución" from "devolver".
const IRREGULAR_STEMS = new Map(
  `adqui:adqu adquisicion:adqu aprueb:aprob arriend:arrend cesion:ced cierr:cerr construccion:constru
  construy:constru cuest:cost deduccion:deduc demolicion:demol demuel:demol destruccion:destru
  destruy:destru devolucion:devolv devuelt:devolv devuelv:devolv division:divid elig:eleg
  empiez:empez exencion:exent expedicion:exped expid:exped extincion:exting incluy:inclu
  inscripcion:inscrib inscrit:inscrib muer:mor muert:mor muri:mor nieg:neg pid:ped pierd:perd
  prescripcion:prescrib prohibicion:prohib reduccion:reduc renuev:renov rescision:rescind
  resuelv:resolv retencion:reten retien:reten subarriend:subarrend subdivision:subdivid
  suspension:suspend transmision:transmit vent:vend`
    .split(/\s+/)
    .map((pair) => pair.split(':')),
);

const stemmer = snowball.newStemmer('spanish');
const stemCache = new LRUCache({ max: 50_000, memoMethod: stemWord });

/** Returns the words of `text` in lower case and without accents. */
export function splitWords(text) {
  return normalizeText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Returns the stems of the content words of `text`, in order. */
export function extractTerms(text) {
  return splitWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => stemCache.memo(word));
}

function stemWord(word) {
  // Snowball needs the accents of "-ción" and of the future tense, which people often omit.
  const stem = stemmer.stem(word.replace(/cion$/, 'ción')).replace(/(?<=.{4})[ei]r$/, '');
  return IRREGULAR_STEMS.get(stem) ?? stem;
}

export function getTermPairs(terms) {
  return terms.slice(1).map((term, index) => `${terms[index]} ${term}`);
}
