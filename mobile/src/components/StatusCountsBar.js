import { SLOT_STATUSES } from '@lindero/domain/slots';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/layout.js';
import { SLOT_STATUS_TONES } from '../constants/slotStatuses.js';
import { useTheme } from '../styles/ThemeProvider.js';

/** A stacked bar of `statusCounts`. Decorative: the counts are always beside it. */
export function StatusCountsBar({ statusCounts }) {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {SLOT_STATUSES.filter((status) => statusCounts[status] > 0).map((status) => (
        <View
          key={status}
          style={{
            flex: statusCounts[status],
            backgroundColor: tones[SLOT_STATUS_TONES[status]].chart,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
