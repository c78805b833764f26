import { useNavigation } from '@react-navigation/native';
import { ReviewProgressCard } from './ReviewProgressCard.js';

/** A review in a list. */
export function ReviewCard({ review }) {
  const navigation = useNavigation();
  return (
    <ReviewProgressCard
      review={review}
      title={review.name}
      subtitle={`${review.propertyName} · ${review.doneCount} de ${review.totalCount}`}
      onPress={() => navigation.navigate('Review', { reviewId: review.id })}
    />
  );
}
