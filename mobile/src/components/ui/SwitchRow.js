import { useState } from 'react';
import { Switch, View } from 'react-native';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { useTheme } from '../../styles/ThemeProvider.js';
import { ListRow } from './ListRow.js';

/** Shows the new value until the promise of `onChange` settles, so the switch does not jump back. */
export function SwitchRow({ icon, title, subtitle, value, disabled, onChange }) {
  const { colors, tones } = useTheme();
  const hasLargeText = useHasLargeText();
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
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <ListRow icon={!hasLargeText && icon} title={title} subtitle={subtitle} />
      </View>
      <Switch
        aria-label={title}
        value={pendingValue ?? value}
        disabled={disabled}
        onValueChange={changeValue}
        thumbColor={colors.paper}
        trackColor={{ false: tones.neutral.chart, true: tones.accent.chart }}
      />
    </View>
  );
}
