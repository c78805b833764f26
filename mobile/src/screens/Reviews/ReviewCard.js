import { useNavigation } from '@react-navigation/native';
import { ReviewProgressCard } from './ReviewProgressCard.js';

/** A review in a list. */
export function ReviewCard({ review }) {
  const navigation = useNavigation();
  return (
    <ReviewProgressCard
      review={review}
      title={review.name}
      subtitle={`${review.propertyName} · ${review.doneCount}\u00a0de\u00a0${review.totalCount}`}
      onPress={() => navigation.navigate('Review', { reviewId: review.id })}
    />
  );
}
