import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { AppText } from './AppText.js';

export function SectionHeader({ title, count, action }) {
  return (
    <View style={[layoutStyles.spreadRow, action ? styles.withAction : styles.plain]}>
      <AppText variant="sectionLabel" role="heading" style={layoutStyles.shrink}>
        {count === undefined ? title : `${title} · ${count}`}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
  withAction: { flexWrap: 'wrap' },
});
