// The package's index would bundle the fonts of every icon set.
import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../styles/ThemeProvider.js';

export const ICON_FONT_ASSETS = Ionicons.font;

/** Decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
