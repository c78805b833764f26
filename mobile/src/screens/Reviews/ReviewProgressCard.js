import { formatShortDate } from '@lindero/domain/date-formatting';
import { View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { ReviewBadges } from './ReviewBadges.js';

export function ReviewProgressCard({ review, title, subtitle, onPress }) {
  const { today } = usePortfolio();
  return (
    <Card onPress={onPress}>
      <View style={layoutStyles.spreadRow}>
        <View style={layoutStyles.fill}>
          <AppText variant="rowTitle" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="secondary">
            {review.dueOn
              ? `${subtitle} · para el ${formatShortDate(review.dueOn, today)}`
              : subtitle}
          </AppText>
        </View>
        <AppText variant="title" isTabular>{`${review.progress}%`}</AppText>
      </View>
      <ProgressBar
        label="Avance"
        percent={review.progress}
        tone={review.progress === 100 ? 'success' : 'accent'}
      />
      <ReviewBadges review={review} />
    </Card>
  );
}
