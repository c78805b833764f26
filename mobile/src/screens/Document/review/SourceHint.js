import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText.js';
import { Icon } from '../../../components/ui/Icon.js';
import { SPACING } from '../../../constants/layout.js';
import { layoutStyles } from '../../../styles/layoutStyles.js';

/** Says where in the document a field's value was read. */
export function SourceHint({ source }) {
  if (!source) return null;
  return (
    <View style={styles.hint}>
      <View style={styles.icon}>
        <Icon name="sparkles" size={12} color="accent" />
      </View>
      <AppText variant="secondary" style={layoutStyles.fill}>
        {source}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: SPACING.xs },
  icon: { paddingTop: 2 },
});
