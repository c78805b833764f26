import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../constants/layout.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { useTheme } from '../../styles/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export function Badge({ text, tone = 'neutral', icon, style }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }, style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText
        variant="badge"
        color={tone}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={layoutStyles.shrink}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
