/** Chooses the meaning of the words that have several, from the other terms of the question. */
import { PLURAL_NOUN_PHRASE } from '../lexicon/word-forms.js';
import {
  DOCUMENT_HEADS,
  followsNeutralWord,
  hasNextWord,
  hasPreviousWord,
  hasTerm,
  hasText,
  isTerm,
  matchesText,
  parseMeaning,
  REVIEW_HEADS,
  WORKFLOW_NOUNS,
} from './terms.js';
import { SEPARATOR } from './words.js';

const WORKFLOW_HEADS = [...WORKFLOW_NOUNS, 'reviewPurpose', 'keyword'];
const DATED_EVENTS = [
  'verb:expire',
  'verb:issue',
  'verb:upload',
  'verb:request',
  'verb:pay',
  'decision',
  'deadline',
  'status:renewable',
];
const INFINITIVE = /[aei]r(se)?$/;
const PEOPLE = ['person', 'self', 'ask:who', 'ask:owner'];

/**
 * The first rule whose `selectors` and `applies` match a term replaces it with `meaning` (null
 * removes it) or prefixes it with `addedMeaning`. `has` tests the whole question.
 */
const SENSE_RULES = [
  {
    // "¿Quién debe predial?" is about a debt, and "debe salir" is not.
    selectors: ['status:vencido'],
    applies: ({ term, has }) =>
      hasText(term, 'debe', 'deben', 'debemos') &&
      (!has('documentType') || INFINITIVE.test(term.nextWord ?? '')),
    meaning: null,
  },
  {
    // "¿Cuántos inmuebles tenemos hoy?" asks about the present, not about a date.
    selectors: ['period'],
    applies: ({ term, has }) => term.text.endsWith('hoy') && !has(...DATED_EVENTS),
    meaning: null,
  },
  {
    // "¿Qué más le falta?"
    selectors: ['order:most'],
    applies: ({ term, previousTerm }) =>
      hasPreviousWord(term, 'algo') ||
      (hasPreviousWord(term, 'que') && startsSentence(previousTerm)),
    meaning: null,
  },
  {
    // "Listo, ahora los vencidos"
    selectors: ['stage:concluido'],
    applies: ({ term }) => hasText(term, 'listo') && term.previousWord === undefined,
    meaning: null,
  },
  {
    // "¿Qué queda por palomear en el checklist?"
    selectors: ['noun:approval'],
    applies: ({ term, has }) => matchesText(term, INFINITIVE) && has(...REVIEW_HEADS),
    meaning: 'status:pending',
  },
  {
    // "¿Qué trae vencido el cedis?"
    selectors: ['verb:own'],
    applies: ({ term, has }) => !has(...PEOPLE) && !followsNeutralWord(term, 'alguien'),
    meaning: 'with',
  },
  {
    // "¿A quién le falta el seguro?"
    selectors: ['ask:who'],
    applies: ({ has }) =>
      !has(...WORKFLOW_HEADS, 'ask:owner', 'verb:upload', 'stage', 'decision') &&
      has(
        ...DOCUMENT_HEADS,
        'noun:file',
        'status:faltante',
        'status:vencido',
        'status:compliant',
      ) &&
      has('status', 'negation', 'order', 'period', 'comparison') &&
      !(has('verb:own') && has('property')),
    meaning: 'which noun:property',
  },
  {
    // "¿Qué cantidad se pagó?"
    selectors: ['ask:count'],
    applies: ({ term, has }) => hasText(term, 'cantidad') && has('verb:pay', 'property'),
    meaning: 'ask:amount',
  },
  {
    // "La auditoría legal": any word can belong to the name of a review or of one of its items.
    selectors: ['circumstance', 'extractedField'],
    applies: ({ has }) => has(...REVIEW_HEADS, 'unknown'),
    meaning: 'unknown',
  },
  {
    // "¿Qué me pidió aprobar Iván?"
    selectors: ['circumstance'],
    applies: ({ term, has }) => matchesText(term, /^me .*pid/) && has('noun:approval'),
    meaning: 'self',
  },
  {
    // "¿Qué me mandaron para aprobar?", "¿qué me queda por autorizar?"
    selectors: ['verb:request', 'noun:approval', 'noun:request', 'status'],
    applies: ({ term, has }) =>
      (followsNeutralWord(term, 'me') || hasNextWord(term, 'me')) &&
      has('noun:approval', 'noun:request') &&
      !has('self', 'decision'),
    addedMeaning: 'self',
  },
  {
    // "¿Qué se nos viene en los próximos dos meses?"
    selectors: ['period'],
    applies: ({ term, has }) =>
      followsNeutralWord(term, 'viene', 'vienen', 'tenemos') && !has('noun', 'verb', 'status'),
    addedMeaning: 'verb:expire',
  },
  {
    // "El número de póliza" is a folio, and "el número de pólizas" a count.
    selectors: ['ask:count'],
    applies: ({ term, nextTerm }) =>
      hasText(term, 'numero', 'cuenta') && !matchesText(nextTerm, PLURAL_NOUN_PHRASE),
    meaning: 'extractedField:referenceNumber',
  },
  {
    // "¿Cuál es la póliza con el mayor valor?" Without a document, it is the appraised value.
    selectors: ['ask:worth'],
    applies: ({ has }) => has('documentType', ...WORKFLOW_HEADS),
    meaning: 'ask:amount',
  },
  {
    // "Pólizas activas"
    selectors: ['stage:open'],
    applies: ({ term, has }) =>
      matchesText(term, /^(activ|viv)/) && has(...DOCUMENT_HEADS) && !has(...WORKFLOW_HEADS),
    meaning: 'status:vigente',
  },
  {
    // "Contratos por terminar"
    selectors: ['stage:open'],
    applies: ({ term, has }) =>
      term.text.startsWith('por ') && has(...DOCUMENT_HEADS) && !has(...WORKFLOW_HEADS),
    meaning: 'status:por_vencer',
  },
  {
    // "Inmuebles activos"
    selectors: ['stage:open'],
    applies: ({ term, has }) => term.text.startsWith('activ') && !has(...WORKFLOW_HEADS, 'person'),
    meaning: 'noun:property',
  },
  {
    // "¿Cuándo terminó el contrato?", "licencias que ya se acabaron"
    selectors: ['stage:concluido'],
    applies: ({ term, has }) =>
      matchesText(term, /termin|acab/) &&
      has(...DOCUMENT_HEADS) &&
      !has(...WORKFLOW_HEADS, 'person'),
    meaning: 'status:vencido',
  },
  {
    // "Mis pendientes", "¿qué va atrasado?"
    selectors: ['status'],
    applies: ({ term, has }) =>
      (isTerm(term, 'status:late', 'status:onTime') ||
        (isTerm(term, 'status:pending') && has(...PEOPLE))) &&
      !has(...DOCUMENT_HEADS, ...WORKFLOW_HEADS),
    addedMeaning: 'noun:procedure',
  },
  {
    // "¿Qué mandó Paola a aprobación?" keeps the verb; "el banco pidió el avalúo" does not need it.
    selectors: ['verb:request'],
    applies: ({ has }) => !has(...PEOPLE),
    meaning: null,
  },
  {
    // "¿En qué estado está el trámite?"
    selectors: ['category:state'],
    applies: ({ term, has }) =>
      hasText(term, 'estado') &&
      !has('order', 'category:municipality', 'field') &&
      (has('property') || !hasPreviousWord(term, 'que') || has('keyword', 'noun:procedure')),
    meaning: 'ask:progress',
  },
  {
    // "Los próximos documentos por vencer" is a list, not a superlative.
    selectors: ['order:next'],
    applies: ({ term, has }) => matchesText(term, /(proxim[oa]s|siguientes)$/) && !has('number'),
    meaning: 'status:soon',
  },
  {
    // "El último predial de Polanco" is the current one.
    selectors: ['order:newest'],
    applies: ({ has }) => has('property') && has('documentType'),
    meaning: null,
  },
  {
    // "¿Qué urge renovar?"
    selectors: ['ask:urgent'],
    applies: ({ term, has }) =>
      has('status', 'period', 'noun:approval') && !term.text.includes('mas'),
    meaning: null,
  },
  {
    // "Busca los prediales vencidos", "¿qué monto dice el avalúo?"
    selectors: ['verb:search', 'verb:say'],
    applies: () => true,
    meaning: null,
  },
  {
    // "¿Cuánto fue el predial de este año?" asks about the current document.
    selectors: ['period'],
    applies: ({ term, has }) =>
      hasText(term, 'del ano', 'este ano') &&
      has('ask:amount', 'ask:total', 'verb:pay') &&
      !has('verb:expire', 'status'),
    meaning: null,
  },
];

export function resolveWordSenses(terms) {
  const has = (...selectors) => hasTerm(terms, ...selectors);
  return terms.flatMap((term, index) => {
    const rule = SENSE_RULES.find(
      ({ selectors, applies }) =>
        isTerm(term, ...selectors) &&
        applies({ term, previousTerm: terms[index - 1], nextTerm: terms[index + 1], has }),
    );
    if (!rule) return term;
    const createTerms = (meaning) =>
      parseMeaning(meaning).map((fields) => ({ ...term, ...fields }));
    if (rule.addedMeaning) return [...createTerms(rule.addedMeaning), term];
    return rule.meaning === null ? [] : createTerms(rule.meaning);
  });
}

function startsSentence(term) {
  return term?.previousWord === undefined || hasPreviousWord(term, SEPARATOR, 'y');
}
