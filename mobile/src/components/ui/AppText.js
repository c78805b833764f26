import { StyleSheet, Text } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/typography.js';
import { useTheme } from '../../styles/ThemeProvider.js';

const MUTED_VARIANTS = ['secondary', 'caption', 'label', 'sectionLabel'];

/** `variant` is a key of TEXT_VARIANTS, and `color` a key of the theme's colours. */
export function AppText({ variant = 'body', color, isCentered, isTabular, style, ...textProps }) {
  const { colors } = useTheme();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'textSecondary' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color ?? defaultColor] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
