import { createReview, editReviewItem } from '@lindero/server/modules/reviews/service';

const REVIEWS = [
  { propertyName: 'Terreno El Marqués', checklistKey: 'compra', dueOffset: 21, doneCount: 3 },
  { propertyName: 'Torre Niza', checklistKey: 'financiamiento', dueOffset: 45, doneCount: 10 },
];

export async function seedReviews({ timeline, users, properties }) {
  const context = timeline.getContext(-5);
  for (const { propertyName, checklistKey, dueOffset, doneCount } of REVIEWS) {
    const review = await createReview(context, users.admin, {
      propertyId: properties[propertyName].id,
      checklistKey,
      dueOn: timeline.getDate(dueOffset),
    });
    for (const item of review.items.slice(0, doneCount)) {
      await editReviewItem(context, users.otherMember, {
        reviewId: review.id,
        itemId: item.id,
        fields: { done: true },
      });
    }
  }
}
