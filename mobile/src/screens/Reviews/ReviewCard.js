import { useNavigation } from '@react-navigation/native';
import { ReviewProgressCard } from './ReviewProgressCard.js';

/** A review in a list. */
export function ReviewCard({ review }) {
  const navigation = useNavigation();
  const { doneCount, totalCount } = review;
  const ratio = totalCount === 0 ? 'sin puntos' : `${doneCount}\u00a0de\u00a0${totalCount}`;
  return (
    <ReviewProgressCard
      review={review}
      title={review.name}
      subtitle={`${review.propertyName} · ${ratio}`}
      onPress={() => navigation.navigate('Review', { reviewId: review.id })}
    />
  );
}
