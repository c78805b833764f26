import { View } from 'react-native';
import { FIXED_SHAPE_FONT_SCALE, RADIUS, SPACING } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { AppText } from './AppText.js';

/** Sits on the top right corner of its parent, whose label must state the count. */
export function CountBadge({ count }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={styles.badge}>
      <AppText
        variant="badge"
        color="onDark"
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.countBadge,
  },
}));
