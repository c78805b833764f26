import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../styles/ThemeProvider.js';

/** Without a `label`, it is decorative: the text beside it carries the meaning. */
export function Spinner({ label, color = 'accent' }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} aria-hidden={!label} color={colors[color]} />;
}
