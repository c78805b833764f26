import { Switch } from 'react-native';
import { useTheme } from '../../styles/ThemeProvider.js';
import { ListRow } from './ListRow.js';

export function SwitchRow({ icon, title, subtitle, value, disabled, onChange }) {
  const { colors, tones } = useTheme();
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      action={
        <Switch
          aria-label={title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={colors.paper}
          trackColor={{ false: tones.neutral.chart, true: tones.accent.chart }}
        />
      }
    />
  );
}
