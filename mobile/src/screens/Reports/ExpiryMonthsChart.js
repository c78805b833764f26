import { formatFilterTitle } from '@lindero/domain/report-lists';
import { formatInteger } from '@lindero/domain/text';
import { View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { FIXED_SHAPE_FONT_SCALE, SPACING } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { useOpenFigure } from './useOpenFigure.js';

// Twelve columns in one row would each be narrower than a touch target.
const COLUMNS_PER_ROW = 6;
const MAX_BAR_HEIGHT = 64;

export function ExpiryMonthsChart({ figures }) {
  const styles = useStyles();
  const portfolio = usePortfolio();
  const openFigure = useOpenFigure();
  const maxCount = Math.max(1, ...figures.map(({ count }) => count));
  return (
    <Card style={styles.chart}>
      {figures.map((figure) => (
        <Touchable
          key={figure.filter.month}
          label={`${formatFilterTitle(portfolio, figure.filter)}: ${figure.count}`}
          onPress={() => openFigure(figure)}
          style={styles.column}
        >
          <AppText
            variant={figure.count > 0 ? 'secondaryStrong' : 'secondary'}
            isTabular
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          >
            {formatInteger(figure.count)}
          </AppText>
          <View
            style={[styles.bar, { height: Math.ceil((MAX_BAR_HEIGHT * figure.count) / maxCount) }]}
          />
          <View style={styles.axis} />
          <AppText variant="secondary" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
            {figure.label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({
  chart: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 0 },
  column: {
    // Rounded down, so that rounding to pixels cannot wrap the last column.
    width: `${Math.floor(100 / COLUMNS_PER_ROW)}%`,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: SPACING.xs,
  },
  bar: {
    width: 26,
    marginTop: SPACING.xs,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: tones.accent.chart,
  },
  axis: {
    alignSelf: 'stretch',
    height: 1,
    marginBottom: SPACING.xs,
    backgroundColor: tones.neutral.border,
  },
}));
