import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/ui/AppText.js';
import { Icon } from '../../components/ui/Icon.js';
import { Touchable } from '../../components/ui/Touchable.js';
import {
  FIXED_SHAPE_FONT_SCALE,
  GUTTER,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';

/** Floats over the bottom right corner of a tab screen. */
export function AskPill() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable label="Preguntar" onPress={() => navigation.navigate('Chat')} style={styles.pill}>
      <Icon name="sparkles-outline" size={18} color="accent" />
      <AppText variant="control" color="accent" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
        Preguntar
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  pill: {
    position: 'absolute',
    right: GUTTER,
    bottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
