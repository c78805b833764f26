import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { usePendingApprovalCount } from '../api/approvals.js';
import { AppText } from '../components/ui/AppText.js';
import { CountBadge } from '../components/ui/CountBadge.js';
import { Icon } from '../components/ui/Icon.js';
import { Touchable } from '../components/ui/Touchable.js';
import { RADIUS, SPACING } from '../constants/layout.js';
import { useStartUpload } from '../screens/Upload/useStartUpload.js';
import { createStyles } from '../styles/createStyles.js';
import { useTheme } from '../styles/ThemeProvider.js';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const pendingApprovalCount = usePendingApprovalCount();
  const selectedRoute = state.routes[state.index];

  /** `useScrollToTop` listens to the `tabPress` event of the selected tab. */
  function pressTab(routeName) {
    if (routeName !== selectedRoute.name) navigation.navigate(routeName);
    else navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
  }

  const getTabProps = (routeName) => ({
    isSelected: routeName === selectedRoute.name,
    onPress: () => pressTab(routeName),
  });
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TabButton title="Portafolio" icon="business" {...getTabProps('Portfolio')} />
      <TabButton title="Trámites" icon="clipboard" {...getTabProps('Procedures')} />
      <UploadButton />
      <TabButton
        title="Aprobaciones"
        icon="checkmark-done-circle"
        count={pendingApprovalCount}
        {...getTabProps('Approvals')}
      />
      <TabButton title="Reportes" icon="stats-chart" {...getTabProps('Reports')} />
    </View>
  );
}

function TabButton({ title, icon, count, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      label={count ? `${title}, ${count} por resolver` : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.iconFrame}>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
        <CountBadge count={count} />
      </View>
      <TabText color={color}>{title}</TabText>
    </Touchable>
  );
}

function UploadButton() {
  const styles = useStyles();
  const { gradients } = useTheme();
  const startUpload = useStartUpload();
  return (
    <Touchable label="Subir documento" onPress={startUpload} style={styles.tab}>
      <LinearGradient colors={gradients.button} style={[styles.iconFrame, styles.uploadFrame]}>
        <Icon name="camera" color="onDark" />
      </LinearGradient>
      <TabText color="textSecondary">Subir</TabText>
    </Touchable>
  );
}

function TabText(props) {
  return (
    <AppText
      variant="badge"
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={useStyles().label}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, height: 60 },
  iconFrame: { width: 44, height: 31, alignItems: 'center', justifyContent: 'center' },
  uploadFrame: { width: 52, borderRadius: RADIUS.control },
  // "Aprobaciones" is wider than a fifth of a 360 dp screen, and its neighbours leave it room.
  label: { minWidth: 84 },
}));
