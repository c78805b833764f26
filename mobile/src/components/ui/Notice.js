import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { useTheme } from '../../styles/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export const TONE_ICONS = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

// The fills of these tones nearly match the screen's backdrop.
const LOW_CONTRAST_TONES = ['accent', 'neutral'];

/** A tinted message. With `onPress`, it is a banner that leads somewhere. */
export function Notice({ text, tone = 'accent', icon = TONE_ICONS[tone], onPress }) {
  const { fill, border } = useTheme().tones[tone];
  const hasBorder = Boolean(onPress) || LOW_CONTRAST_TONES.includes(tone);
  const style = [styles.notice, { backgroundColor: fill, borderColor: hasBorder ? border : fill }];
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="label" color={tone} style={layoutStyles.fill}>
        {text}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={16} color={tone} />}
    </>
  );
  if (onPress)
    return (
      <Touchable label={text} onPress={onPress} style={style}>
        {content}
      </Touchable>
    );
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
