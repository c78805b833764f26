import { useState } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../styles/ThemeProvider.js';
import { ListRow } from './ListRow.js';

/** Shows the new value until the promise of `onChange` settles, so the switch does not jump back. */
export function SwitchRow({ icon, title, subtitle, value, disabled, onChange }) {
  const { colors, tones } = useTheme();
  const [pendingValue, setPendingValue] = useState(null);

  async function changeValue(newValue) {
    if (pendingValue !== null) return;
    setPendingValue(newValue);
    try {
      await onChange(newValue);
    } finally {
      setPendingValue(null);
    }
  }

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      action={
        <Switch
          aria-label={title}
          value={pendingValue ?? value}
          disabled={disabled}
          onValueChange={changeValue}
          thumbColor={colors.paper}
          trackColor={{ false: tones.neutral.chart, true: tones.accent.chart }}
        />
      }
    />
  );
}
