import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
} from '@lindero/dev/testing/fixtures';
import { buildReviewItems, createReview } from '@lindero/dev/testing/review-fixtures';
import {
  createExpense,
  createProcedure,
  listAlertGroups,
  requestApproval,
} from '@lindero/dev/testing/workflow-fixtures';

/** Creates an organization with one row of each kind, and returns its `admin` and their `ids`. */
export async function createTenant(server) {
  const admin = await createAdmin(server);
  const owner = await createColleague(admin, 'member');
  const { id: propertyId } = await createProperty(admin);
  const { id: documentId, typeId } = await createFiledDocument(admin, {
    propertyId,
    typeKey: 'predial',
    expiresOn: '2027-01-20',
  });
  const { id: procedureId } = await createProcedure(owner, { propertyId });
  const { id: expenseId } = await createExpense(owner, procedureId);
  const { id: approvalId } = await requestApproval(owner, {
    subjectType: 'document',
    subjectId: documentId,
  });
  const review = await createReview(admin, {
    propertyId,
    items: buildReviewItems({ totalCount: 1 }),
  });
  const [{ groupKey }] = await listAlertGroups(admin);
  const userId = owner.user.id;
  return {
    admin,
    ids: {
      userId,
      propertyId,
      documentId,
      typeId,
      procedureId,
      expenseId,
      approvalId,
      reviewId: review.id,
      itemId: review.items[0].id,
      groupKey,
    },
  };
}
