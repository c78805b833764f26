import { ALERT_KIND_LABELS, ALERT_KINDS } from '@lindero/domain/alerts';
import { countDaysBetween, getLocalTime } from '@lindero/domain/calendar-dates';
import { groupRows } from '@lindero/domain/collections';
import { formatInteger } from '@lindero/domain/text';
import { Fragment, useState } from 'react';
import { useAlertGroups, useMarkAllAlertsRead, useUnreadAlertCount } from '../../api/alerts.js';
import { usePortfolio, useSnapshotQuery } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LoadMoreButton } from '../../components/LoadMoreButton.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { StackHeader } from '../../components/StackHeader.js';
import { Chip } from '../../components/ui/Chip.js';
import { ChipScroller } from '../../components/ui/ChipScroller.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { useRunAction } from '../../components/useRunAction.js';
import { AlertRow } from './AlertRow.js';
import { PushOffer } from './PushOffer.js';

const DAYS_PER_WEEK = 7;

const EMPTY_MESSAGES = {
  all: 'Aquí verás los próximos vencimientos, las fechas límite y las aprobaciones.',
  expiry: 'Te avisaremos antes de que venza un documento a tu cargo.',
  due: 'Te avisaremos cuando se acerque la fecha límite de tus trámites.',
  approval: 'Aquí verás las solicitudes por resolver y la respuesta a las tuyas.',
};

export function AlertsScreen() {
  // The renewal button of a new alert needs its document, which can be newer than the snapshot.
  useSnapshotQuery({ refetchOnMount: 'always' });
  const [kind, setKind] = useState(null);
  const unreadCount = useUnreadAlertCount();
  const runAction = useRunAction();
  const markAllRead = useMarkAllAlertsRead();
  return (
    <Screen>
      <StackHeader
        title="Alertas"
        subtitle={unreadCount > 0 && `${formatInteger(unreadCount)} sin leer`}
        action={
          <IconButton
            icon="checkmark-done"
            label="Marcar todas como leídas"
            disabled={unreadCount === 0 || markAllRead.isPending}
            onPress={() => runAction(markAllRead.mutateAsync)}
          />
        }
      />
      <ScreenScrollView>
        <ChipScroller>
          {[null, ...ALERT_KINDS].map((chipKind) => (
            <Chip
              key={chipKind}
              text={ALERT_KIND_LABELS[chipKind] ?? 'Todas'}
              isSelected={chipKind === kind}
              onPress={() => setKind(chipKind)}
            />
          ))}
        </ChipScroller>
        <PushOffer />
        <Inbox kind={kind} />
      </ScreenScrollView>
    </Screen>
  );
}

function Inbox({ kind }) {
  const { today } = usePortfolio();
  const query = useAlertGroups(kind);
  if (!query.data) return <QueryPlaceholder query={query} cardCount={3} />;
  if (query.data.length === 0)
    return (
      <EmptyState
        icon="notifications-outline"
        title={kind ? `Sin alertas de ${ALERT_KIND_LABELS[kind].toLowerCase()}` : 'Sin alertas'}
        message={EMPTY_MESSAGES[kind ?? 'all']}
      />
    );
  const sections = groupRows(query.data, ({ createdAt }) => getSectionTitle(createdAt, today));
  return (
    <>
      {[...sections].map(([title, groups]) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {groups.map((group) => (
              <AlertRow key={group.groupKey} group={group} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <LoadMoreButton query={query} />
    </>
  );
}

function getSectionTitle(createdAt, today) {
  const ageInDays = countDaysBetween(getLocalTime(createdAt).date, today);
  if (ageInDays <= 0) return 'Hoy';
  return ageInDays < DAYS_PER_WEEK ? 'Últimos 7 días' : 'Anteriores';
}
