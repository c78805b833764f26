import { StyleSheet, View } from 'react-native';
import { HEADER_FONT_SCALE } from './HeaderBar.js';
import { AppText } from './ui/AppText.js';

/** Fills the space between a header's buttons. `children` go under the subtitle. */
export function HeaderTitle({ title, subtitle, subtitleLineCount = 1, isOnDark, children }) {
  return (
    <View style={styles.titles}>
      <AppText
        variant="title"
        role="heading"
        color={isOnDark ? 'onDark' : 'text'}
        numberOfLines={2}
        maxFontSizeMultiplier={HEADER_FONT_SCALE}
      >
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText
          variant="secondary"
          color={isOnDark ? 'onDarkSecondary' : 'textSecondary'}
          numberOfLines={subtitleLineCount}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1, alignItems: 'flex-start', gap: 1 } });
