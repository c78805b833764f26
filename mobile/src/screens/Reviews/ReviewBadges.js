import { formatShortDate } from '@lindero/domain/date-formatting';
import { formatDelay } from '@lindero/domain/procedures';
import { isReviewOverdue } from '@lindero/domain/reviews';
import { formatCount } from '@lindero/domain/text';
import { StyleSheet, View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { Badge } from '../../components/ui/Badge.js';
import { SPACING } from '../../constants/layout.js';
import { layoutStyles } from '../../styles/layoutStyles.js';

export function ReviewBadges({ review }) {
  const scheduleBadge = describeSchedule(review, usePortfolio().today);
  if (!scheduleBadge && review.flaggedCount === 0) return null;
  return (
    <View style={[layoutStyles.wrappingRow, styles.badges]}>
      {scheduleBadge && <Badge {...scheduleBadge} />}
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

function describeSchedule(review, today) {
  if (review.progress === 100)
    return { tone: 'success', icon: 'checkmark-circle', text: 'Completa' };
  if (review.dueOn === null) return null;
  if (isReviewOverdue(review, today))
    return { tone: 'danger', icon: 'alert-circle', text: formatDelay(review.dueOn, today) };
  return { icon: 'calendar-outline', text: `Para el ${formatShortDate(review.dueOn, today)}` };
}

const styles = StyleSheet.create({ badges: { rowGap: SPACING.xs } });
