import { getInitials } from '@lindero/domain/text';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useCurrentUser } from '../api/portfolio.js';
import { RADIUS, TOUCH_TARGET } from '../constants/layout.js';
import { AlertsBell } from '../screens/Alerts/AlertsBell.js';
import { createStyles } from '../styles/createStyles.js';
import { layoutStyles } from '../styles/layoutStyles.js';
import { HeaderBar, HEADER_FONT_SCALE } from './HeaderBar.js';
import { AppText } from './ui/AppText.js';
import { Touchable } from './ui/Touchable.js';

/** `caption` is the line above the title. */
export function TabHeader({ title, caption }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <HeaderBar>
      <View style={layoutStyles.fill}>
        <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={HEADER_FONT_SCALE}>
          {caption}
        </AppText>
        <AppText variant="tabTitle" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {title}
        </AppText>
      </View>
      <AlertsBell />
      <Touchable
        label="Ajustes"
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatar}
      >
        <AppText variant="control" color="accent" maxFontSizeMultiplier={1}>
          {getInitials(user.displayName)}
        </AppText>
      </Touchable>
    </HeaderBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
