import { formatInteger } from '@lindero/domain/text';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { Columns } from '../../components/ui/Columns.js';
import { Icon } from '../../components/ui/Icon.js';
import { SPACING } from '../../constants/layout.js';
import { useOpenFigure } from './useOpenFigure.js';

// From four digits on, the largest type does not fit in a third of a small phone.
const MAX_LARGE_TYPE_COUNT = 999;

export function ExpiryWindows({ figures }) {
  const openFigure = useOpenFigure();
  const hasLongCount = figures.some(({ count }) => count > MAX_LARGE_TYPE_COUNT);
  return (
    <Columns>
      {figures.map((figure, index) => (
        <Card
          key={figure.label}
          label={`Vencen en ${figure.label}: ${figure.count}`}
          onPress={() => openFigure(figure)}
          style={styles.tile}
        >
          <AppText variant="secondary">{figure.label}</AppText>
          <View style={styles.value}>
            <AppText
              variant={hasLongCount ? 'title' : 'tabTitle'}
              color={index === 0 && figure.count > 0 ? 'warning' : 'accent'}
            >
              {formatInteger(figure.count)}
            </AppText>
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          </View>
        </Card>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 0, paddingVertical: 10, paddingLeft: 14, paddingRight: SPACING.sm },
  value: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
