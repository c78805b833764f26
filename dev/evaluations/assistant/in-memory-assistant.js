/** The assistant's pure steps over a portfolio.json, with no database. Each id is the row's key. */
import { addDays } from '@lindero/domain/calendar-dates';
import { DEFAULT_LEAD_DAYS } from '@lindero/domain/document-types';
import { buildPortfolio } from '@lindero/domain/portfolio';
import { summarizeReviewItems } from '@lindero/domain/reviews';
import { executeQuery } from '@lindero/server/modules/assistant/execution/execute-query';
import {
  formatAnswer,
  NO_DATA_ANSWER,
} from '@lindero/server/modules/assistant/formatting/format-answer';
import { parseQuestion } from '@lindero/server/modules/assistant/parsing/parse-question';

/** Returns a function that asks its arguments in one conversation and returns the last answer. */
export function createInMemoryAssistant(fixture, today) {
  const data = buildData(fixture, today);
  return (...questions) => {
    let answer;
    let previous = null;
    for (const question of questions) {
      const parseResult = parseQuestion(question, { ...data, previous });
      const { query, terms } = parseResult;
      const result = query && executeQuery(query, data);
      answer = { ...parseResult, ...(result ? formatAnswer(query, result, data) : NO_DATA_ANSWER) };
      // The chat history stores the terms as JSON.
      previous = result && {
        terms: JSON.parse(JSON.stringify(terms)),
        propertyIds: answer.propertyIds,
      };
    }
    return answer;
  };
}

function buildData(fixture, today) {
  const now = `${today}T18:00:00.000Z`;
  const getDate = (dayOffset) => (typeof dayOffset === 'number' ? addDays(today, dayOffset) : null);
  const snapshot = {
    organization: { defaultLeadDays: DEFAULT_LEAD_DAYS },
    users: fixture.users.map((user) => ({ ...user, id: user.key })),
    documentTypes: fixture.documentTypes.map((type, position) => ({
      keywords: [],
      ...type,
      id: type.key,
      leadDays: null,
      position,
    })),
    properties: fixture.properties.map((property) => ({
      ...property,
      id: property.key,
      slotOverrides: [],
    })),
    documents: fixture.documents.map(
      ({ propertyKey, typeKey, issuedInDays, expiresInDays, amountMxn, extracted }) => ({
        id: `${propertyKey}/${typeKey}`,
        propertyId: propertyKey,
        typeId: typeKey,
        label: null,
        state: 'filed',
        issuedOn: getDate(issuedInDays),
        expiresOn: getDate(expiresInDays),
        extracted: { ...extracted, amountMxn: amountMxn?.toFixed(2) ?? null },
        uploadedBy: 'admin',
        uploadedAt: now,
      }),
    ),
    procedures: fixture.procedures.map(
      ({ key, propertyKey, ownerKey, dueInDays, costMxn, ...fields }) => ({
        ...fields,
        id: key,
        propertyId: propertyKey,
        ownerId: ownerKey,
        dueOn: getDate(dueInDays),
        costMxn: costMxn.toFixed(2),
        documentIds: [],
      }),
    ),
  };
  const portfolio = buildPortfolio(snapshot, today);
  const approvals = portfolio.procedures
    .filter((procedure) => procedure.stage === 'en_aprobacion')
    .map(({ id, title, propertyId, costMxn, ownerId }) => ({
      id,
      procedureId: id,
      subjectTitle: title,
      propertyId,
      amountMxn: costMxn,
      approverRole: 'approver',
      requestedBy: ownerId,
      requesterName: portfolio.usersById.get(ownerId).displayName,
      requestedAt: now,
      state: 'pending',
    }));
  const reviews = fixture.reviews.map(({ propertyKey, name, items }) => ({
    id: name,
    propertyId: propertyKey,
    name,
    items,
    dueOn: null,
    ...summarizeReviewItems(items),
  }));
  // The fixture's documents have no text, so a full-text query matches none.
  const matchingDocumentIds = new Set();
  return {
    portfolio,
    actor: portfolio.usersById.get('admin'),
    approvals,
    reviews,
    matchingDocumentIds,
  };
}
