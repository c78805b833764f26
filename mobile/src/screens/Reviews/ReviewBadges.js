import { formatDelay } from '@lindero/domain/procedures';
import { isReviewOverdue } from '@lindero/domain/reviews';
import { formatCount } from '@lindero/domain/text';
import { StyleSheet, View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { Badge } from '../../components/ui/Badge.js';
import { SPACING } from '../../constants/layout.js';
import { layoutStyles } from '../../styles/layoutStyles.js';

/** What needs attention in `review`: its delay and its flagged items. */
export function ReviewBadges({ review }) {
  const { today } = usePortfolio();
  const isOverdue = isReviewOverdue(review, today);
  if (!isOverdue && review.flaggedCount === 0) return null;
  return (
    <View style={[layoutStyles.wrappingRow, styles.badges]}>
      {isOverdue && (
        <Badge tone="danger" icon="alert-circle" text={formatDelay(review.dueOn, today)} />
      )}
      {review.flaggedCount > 0 && (
        <Badge
          tone="warning"
          icon="warning"
          text={formatCount(review.flaggedCount, 'observación', 'observaciones')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { rowGap: SPACING.xs } });
