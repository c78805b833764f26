import { hasRole } from '@lindero/domain/roles';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useApprovals, useApprovalSummary } from '../../api/approvals.js';
import { useCurrentUser } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LoadMoreButton } from '../../components/LoadMoreButton.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { TabHeader } from '../../components/TabHeader.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { SegmentedControl } from '../../components/ui/SegmentedControl.js';
import { ApprovalCard } from './ApprovalCard.js';
import { formatCaption, sortByPriority } from './approvalList.js';

const LIST_OPTIONS = [
  { value: 'pending', label: 'Pendientes' },
  { value: 'mine', label: 'Mis solicitudes' },
  { value: 'resolved', label: 'Resueltas' },
];

const EMPTY_STATES = {
  pending: {
    icon: 'checkmark-done-outline',
    tone: 'success',
    title: 'Nada por aprobar',
    message: 'Te avisaremos cuando alguien solicite tu aprobación.',
  },
  mine: {
    icon: 'paper-plane-outline',
    title: 'Aún no tienes solicitudes',
    message: 'Toca «Solicitar aprobación» en un trámite, un gasto o un documento.',
  },
  resolved: {
    icon: 'time-outline',
    title: 'Aún no hay solicitudes resueltas',
    message: 'Aquí quedará quién aprobó o rechazó cada una, y por qué.',
  },
};

export function ApprovalsScreen() {
  const isApprover = hasRole(useCurrentUser(), 'approver');
  const [selectedListName, setSelectedListName] = useState('pending');
  const listName = isApprover ? selectedListName : 'mine';
  // A tab stays mounted, so its queries subscribe, and thereby refetch, each time it gains focus.
  const queryOptions = { subscribed: useIsFocused() };
  const query = useApprovals(listName, queryOptions);
  const { data: summary } = useApprovalSummary(queryOptions);
  return (
    <Screen>
      <TabHeader title="Aprobaciones" caption={formatCaption(summary)} />
      <ScreenList
        items={sortByPriority(query.data ?? [])}
        renderItem={(approval) => <ApprovalCard approval={approval} />}
        header={
          isApprover ? (
            <SegmentedControl
              options={LIST_OPTIONS}
              value={listName}
              onChange={setSelectedListName}
            />
          ) : (
            <SectionHeader title="Mis solicitudes" />
          )
        }
        empty={
          query.data ? (
            <EmptyState {...EMPTY_STATES[listName]} />
          ) : (
            <QueryPlaceholder query={query} cardCount={3} />
          )
        }
        footer={<LoadMoreButton query={query} />}
      />
    </Screen>
  );
}
