import { View } from 'react-native';
import { FIXED_SHAPE_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { createStyles } from '../../styles/createStyles.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** `options` are `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View role="tablist" style={[styles.track, hasLargeText && styles.wrappingTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="control"
                color={isSelected ? 'accent' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  selectedSegment: { backgroundColor: tones.accent.fill },
}));
