import { ROLE_LABELS } from '@lindero/domain/roles';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser, usePortfolio } from '../../api/portfolio.js';
import { Screen } from '../../components/Screen.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { StackHeader } from '../../components/StackHeader.js';
import { AppText } from '../../components/ui/AppText.js';
import { Avatar } from '../../components/ui/Avatar.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { SegmentedControl } from '../../components/ui/SegmentedControl.js';
import { SwitchRow } from '../../components/ui/SwitchRow.js';
import { useConfirmSignOut } from '../../components/useConfirmSignOut.js';
import { useRunAction } from '../../components/useRunAction.js';
import { usePreference } from '../../lib/services.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { AlertSettings } from '../Alerts/AlertSettings.js';
import { DownloadSettings } from '../Document/DownloadSettings.js';
import { useBiometricLock } from '../Lock/useBiometricLock.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automático' },
  { value: 'light', label: 'Claro' },
  { value: 'dark', label: 'Oscuro' },
];

export function SettingsScreen() {
  const confirmSignOut = useConfirmSignOut();
  return (
    <Screen>
      <StackHeader title="Ajustes" />
      <ScreenScrollView>
        <ProfileCard />
        <ThemeSettings />
        <AlertSettings />
        <LockSettings />
        <DownloadSettings />
        <Button
          title="Cerrar sesión"
          icon="log-out-outline"
          tone="danger"
          onPress={confirmSignOut}
        />
      </ScreenScrollView>
    </Screen>
  );
}

function ProfileCard() {
  const user = useCurrentUser();
  const { organization } = usePortfolio();
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.profile}>
      {!hasLargeText && <Avatar displayName={user.displayName} size="large" />}
      <View style={layoutStyles.fill}>
        <AppText variant="title">{user.displayName}</AppText>
        <AppText variant="secondary">{user.email}</AppText>
        <AppText
          variant="secondaryStrong"
          color="accent"
        >{`${ROLE_LABELS[user.role]} · ${organization.name}`}</AppText>
      </View>
    </Card>
  );
}

function ThemeSettings() {
  const [theme, setTheme] = usePreference('theme');
  const runAction = useRunAction();
  return (
    <>
      <SectionHeader title="Tema" />
      <SegmentedControl
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => runAction(() => setTheme(value))}
      />
    </>
  );
}

function LockSettings() {
  const { isAvailable, isEnabled = false, setIsEnabled } = useBiometricLock();
  const runAction = useRunAction();
  return (
    <>
      <SectionHeader title="Seguridad" />
      <RowGroup>
        <SwitchRow
          icon="finger-print"
          title="Bloqueo con rostro o huella"
          subtitle={
            isAvailable
              ? 'Se pide al abrir Lindero'
              : 'Actívalo primero en los ajustes del teléfono'
          }
          value={isEnabled}
          disabled={!isAvailable && !isEnabled}
          onChange={(value) => runAction(() => setIsEnabled(value))}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ profile: { flexDirection: 'row', alignItems: 'center' } });
