import { useReviews } from '../../api/reviews.js';
import { LoadMoreButton } from '../../components/LoadMoreButton.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { StackHeader } from '../../components/StackHeader.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { NewReviewSheet } from './NewReviewSheet.js';
import { ReviewCard } from './ReviewCard.js';
import { ReviewsPlaceholder } from './ReviewsPlaceholder.js';

export function ReviewsScreen() {
  const query = useReviews();
  const openOverlay = useOpenOverlay();
  return (
    <Screen>
      <StackHeader
        title="Due diligence"
        action={
          <IconButton
            icon="add"
            label="Nueva revisión"
            onPress={() => openOverlay(NewReviewSheet)}
          />
        }
      />
      <ScreenList
        items={query.data ?? []}
        renderItem={(review) => <ReviewCard review={review} />}
        empty={<ReviewsPlaceholder query={query} />}
        footer={<LoadMoreButton query={query} />}
      />
    </Screen>
  );
}
