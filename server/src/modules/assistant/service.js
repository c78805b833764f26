import { groupRows } from '@lindero/domain/collections';
import { fetchPendingApprovals, fetchResolvedApprovals } from '../approvals/repository.js';
import { listMessages, recordExchange } from '../chat/service.js';
import { fetchSnippets, selectMatchingDocumentIds } from '../documents/text-repository.js';
import { splitSearchWords } from '../documents/text-search.js';
import { fetchReviewItems, fetchReviewSummaries } from '../reviews/repository.js';
import { executeQuery } from './execution/execute-query.js';
import { formatAnswer, MAX_LISTED_ROW_COUNT, NO_DATA_ANSWER } from './formatting/format-answer.js';
import { suggestExamples } from './formatting/suggested-questions.js';
import { parseQuestion } from './parsing/parse-question.js';

const CHANNEL = 'copilot';

/** Answers `question`, stores the exchange in the actor's history and returns the answer's message. */
export async function answerQuestion(context, actor, question) {
  const [portfolio, previous] = await Promise.all([
    context.portfolioCache.loadPortfolio(actor.orgId),
    findPreviousAnswer(context, actor),
  ]);
  const { query, terms, refusalReason } = parseQuestion(question, { portfolio, actor, previous });
  context.logger.debug({ query, refusalReason }, 'Parsed an assistant question');
  const answer = query && (await runQuery(context, query, { portfolio, actor }));
  return recordExchange(context, actor, {
    channel: CHANNEL,
    question,
    answer: answer ? { ...answer, details: { ...answer.details, terms } } : NO_DATA_ANSWER,
  });
}

export async function listExampleQuestions({ portfolioCache }, actor) {
  const portfolio = await portfolioCache.loadPortfolio(actor.orgId);
  // A property can have a name that the parser reads as something else.
  const isUnderstood = (question) => parseQuestion(question, { portfolio, actor }).query !== null;
  return { items: suggestExamples(portfolio, actor).filter(isUnderstood), nextCursor: null };
}

async function findPreviousAnswer(context, actor) {
  const { items } = await listMessages(context, actor, CHANNEL, { limit: 1 });
  const terms = items[0]?.details.terms;
  return terms ? { terms, propertyIds: items[0].propertyIds } : null;
}

/** Returns the formatted answer, or null if the organization's data does not hold it. */
async function runQuery({ database }, query, { portfolio, actor }) {
  const { orgId } = actor;
  const readDatabase = (load, ...parameters) =>
    database.withOrgReadTransaction(orgId, (transaction) =>
      load(transaction, orgId, ...parameters),
    );

  const data = { portfolio, actor };
  for (const { subject, states } of query.conditions) {
    if (subject === 'approval') data.approvals = await readDatabase(loadApprovals, states);
    if (subject === 'review') data.reviews = await readDatabase(loadReviews);
  }
  const searchWords = query.subject === 'passage' ? splitSearchWords(query.topic) : null;
  if (searchWords) data.matchingDocumentIds = await readDatabase(searchDocuments, searchWords);

  const result = executeQuery(query, data);
  if (!result) return null;
  if (searchWords) {
    const listedRows = result.rows.slice(0, MAX_LISTED_ROW_COUNT);
    const documentIds = listedRows.map((row) => row.record.document.id);
    data.snippetsByDocumentId = await readDatabase(fetchSnippets, documentIds, searchWords);
  }
  return formatAnswer(query, result, data);
}

async function loadApprovals(transaction, orgId, states) {
  const pendingApprovals = await fetchPendingApprovals(transaction, orgId);
  if (states.every((state) => state === 'pending')) return pendingApprovals;
  return [...pendingApprovals, ...(await fetchResolvedApprovals(transaction, orgId))];
}

async function loadReviews(transaction, orgId) {
  const reviews = await fetchReviewSummaries(transaction, orgId);
  const items = await fetchReviewItems(
    transaction,
    orgId,
    reviews.map((review) => review.id),
  );
  const itemsByReviewId = groupRows(items, (item) => item.reviewId);
  return reviews.map((review) => ({ ...review, items: itemsByReviewId.get(review.id) ?? [] }));
}

async function searchDocuments(transaction, orgId, searchWords) {
  const rows = await selectMatchingDocumentIds(transaction, orgId, searchWords).execute();
  return new Set(rows.map((row) => row.documentId));
}
