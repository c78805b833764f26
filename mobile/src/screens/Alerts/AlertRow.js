import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useMarkGroupRead } from '../../api/alerts.js';
import { usePortfolio } from '../../api/portfolio.js';
import { AppText } from '../../components/ui/AppText.js';
import { Badge } from '../../components/ui/Badge.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { createStyles } from '../../styles/createStyles.js';
import { RenewalButton } from '../Procedures/RenewalButton.js';
import { getTargetRoute } from './alertTargets.js';

const APPROVAL_ICONS_BY_TONE = {
  info: 'checkmark-done-outline',
  success: 'checkmark-circle-outline',
  danger: 'close-circle-outline',
};

// The width of a ListRow's icon tile and the gap after it.
const ROW_TEXT_INSET = 52;

export function AlertRow({ group }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const markGroupRead = useMarkGroupRead();
  const { documentsById } = usePortfolio();
  const { groupKey, kind, title, subtitle, tone, isRead, target } = group;
  const expiringDocument = kind === 'expiry' ? documentsById.get(target.id) : undefined;

  // Offline, the subject still opens and the row stays unread.
  function markRead() {
    if (!isRead) markGroupRead.mutate(groupKey);
  }

  function openTarget() {
    const { name, params } = getTargetRoute(target);
    markRead();
    navigation.navigate(name, params);
  }

  return (
    <View>
      <ListRow
        icon={getIconName(group)}
        tone={tone === 'info' ? 'accent' : tone}
        title={title}
        label={`${title}, ${subtitle}${isRead ? '' : ', sin leer'}`}
        trailing={!isRead && <UnreadMark />}
        hasChevron={isRead}
        onPress={openTarget}
      >
        <AppText variant="secondary" numberOfLines={3}>
          {subtitle}
        </AppText>
      </ListRow>
      {expiringDocument?.state === 'filed' && (
        <View style={styles.action}>
          <RenewalButton document={expiringDocument} onPress={markRead} />
        </View>
      )}
    </View>
  );
}

/** With large text, the mark goes under the row's text, where a dot would mean nothing. */
function UnreadMark() {
  const styles = useStyles();
  return useHasLargeText() ? (
    <Badge text="Sin leer" tone="accent" />
  ) : (
    <View style={styles.unreadDot} />
  );
}

function getIconName({ kind, tone, alertCount }) {
  if (kind === 'approval') return APPROVAL_ICONS_BY_TONE[tone];
  if (kind === 'due') return 'clipboard-outline';
  return alertCount > 1 ? 'layers-outline' : 'time-outline';
}

const useStyles = createStyles(({ tones }) => ({
  unreadDot: {
    width: 9,
    height: 9,
    marginRight: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.accent.chart,
  },
  action: {
    alignItems: 'flex-start',
    marginTop: -SPACING.xs,
    paddingLeft: ROW_TEXT_INSET,
    paddingBottom: SPACING.md,
  },
}));
