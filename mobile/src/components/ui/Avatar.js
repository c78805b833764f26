import { getInitials } from '@lindero/domain/text';
import { View } from 'react-native';
import { RADIUS } from '../../constants/layout.js';
import { createStyles } from '../../styles/createStyles.js';
import { AppText } from './AppText.js';

/** `size` is `small` or `large`. Decorative: the name is always beside it. */
export function Avatar({ displayName, size = 'small' }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, styles[size]]}>
      <AppText
        variant={size === 'small' ? 'badge' : 'title'}
        color="accent"
        maxFontSizeMultiplier={1}
      >
        {getInitials(displayName)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: tones.accent.fill,
  },
  small: { width: 26, height: 26 },
  large: { width: 56, height: 56 },
}));
