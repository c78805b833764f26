import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { layoutStyles } from '../styles/layoutStyles.js';
import { HeaderBar, HEADER_FONT_SCALE } from './HeaderBar.js';
import { AppText } from './ui/AppText.js';
import { IconButton } from './ui/IconButton.js';

/** `action` is an IconButton at the right. */
export function StackHeader({ title, subtitle, action }) {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label="Regresar" onPress={() => navigation.goBack()} />
      <View style={layoutStyles.fill}>
        <AppText
          variant="title"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={HEADER_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </HeaderBar>
  );
}
