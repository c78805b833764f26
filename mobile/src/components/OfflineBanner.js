import { getLocalTime } from '@lindero/domain/calendar-dates';
import { formatRelativeDate, formatTime } from '@lindero/domain/date-formatting';
import { View } from 'react-native';
import { usePortfolio, useSnapshotQuery } from '../api/portfolio.js';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../constants/layout.js';
import { useIsOnline } from '../lib/connectivity.js';
import { createStyles } from '../styles/createStyles.js';
import { layoutStyles } from '../styles/layoutStyles.js';
import { AppText } from './ui/AppText.js';
import { Icon } from './ui/Icon.js';

/** States the age of the data while the phone is offline or the server does not answer. */
export function OfflineBanner() {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { today } = usePortfolio();
  const { isError, dataUpdatedAt } = useSnapshotQuery();
  if (isOnline && !isError) return null;

  const cause = isOnline ? 'No se pudo actualizar' : 'Sin conexión';
  const age = `${formatRelativeDate(getLocalTime(dataUpdatedAt).date, today)}, ${formatTime(dataUpdatedAt)}`;
  return (
    <View aria-live="polite" style={[layoutStyles.row, styles.banner]}>
      <Icon name="cloud-offline-outline" size={17} color="onDark" />
      <AppText
        variant="label"
        color="onDark"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={layoutStyles.fill}
      >{`${cause} · datos de ${age}`}</AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: 38,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.inverse,
  },
}));
