import { formatLeadDays } from '@lindero/domain/alerts';
import { hasRole } from '@lindero/domain/roles';
import { useCurrentUser, usePortfolio } from '../../api/portfolio.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { Button } from '../../components/ui/Button.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { SwitchRow } from '../../components/ui/SwitchRow.js';
import { useRunAction } from '../../components/useRunAction.js';
import { useDevice } from '../../lib/services.js';
import { LeadDaysSheet } from './LeadDaysSheet.js';
import { usePushSetting } from './usePushSetting.js';
import { usePushTokenSync } from './usePushTokenSync.js';

export function AlertSettings() {
  const { links } = useDevice();
  const runAction = useRunAction();
  const openOverlay = useOpenOverlay();
  const isAdmin = hasRole(useCurrentUser(), 'admin');
  const { defaultLeadDays } = usePortfolio().organization;
  const { permission, isEnabled, setIsEnabled } = usePushSetting();
  const { hasFailed, retrySync } = usePushTokenSync();
  return (
    <>
      <SectionHeader title="Alertas" />
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title="Notificaciones"
          subtitle={
            isEnabled
              ? 'Vencimientos, trámites y aprobaciones'
              : 'Seguirás viendo tus alertas dentro de la app'
          }
          value={isEnabled}
          onChange={(value) => runAction(() => setIsEnabled(value))}
        />
        {permission === 'denied' && (
          <ListRow
            icon="notifications-off-outline"
            tone="warning"
            title="Abrir ajustes del teléfono"
            subtitle="Las notificaciones de Lindero están bloqueadas"
            onPress={() => runAction(links.openSettings)}
          />
        )}
        {hasFailed && (
          <ListRow
            icon="alert-circle-outline"
            tone="danger"
            title={isEnabled ? 'No se pudieron activar' : 'No se pudieron desactivar'}
            action={<Button title="Reintentar" size="small" onPress={retrySync} />}
          />
        )}
        {isAdmin && (
          <ListRow
            icon="time-outline"
            title="Avisos de vencimiento"
            subtitle={formatLeadDays(defaultLeadDays)}
            onPress={() => openOverlay(LeadDaysSheet)}
          />
        )}
      </RowGroup>
    </>
  );
}
