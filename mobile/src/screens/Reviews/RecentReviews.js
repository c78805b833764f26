import { useNavigation } from '@react-navigation/native';
import { useReviews } from '../../api/reviews.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { Button } from '../../components/ui/Button.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { NewReviewSheet } from './NewReviewSheet.js';
import { ReviewCard } from './ReviewCard.js';
import { ReviewsPlaceholder } from './ReviewsPlaceholder.js';

const RECENT_REVIEW_COUNT = 3;

/** The due diligence section of Reportes. */
export function RecentReviews() {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const query = useReviews();
  const reviews = query.data ?? [];
  return (
    <>
      <SectionHeader
        title="Due diligence"
        action={
          <Button
            title="Nueva revisión"
            icon="add"
            size="small"
            onPress={() => openOverlay(NewReviewSheet)}
          />
        }
      />
      {reviews.length === 0 && <ReviewsPlaceholder query={query} />}
      {reviews.slice(0, RECENT_REVIEW_COUNT).map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {reviews.length > RECENT_REVIEW_COUNT && (
        <Button
          title="Ver todas las revisiones"
          size="medium"
          onPress={() => navigation.navigate('Reviews')}
        />
      )}
    </>
  );
}
