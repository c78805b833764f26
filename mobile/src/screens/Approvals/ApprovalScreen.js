import { APPROVAL_STATE_LABELS } from '@lindero/domain/approvals';
import { useApproval } from '../../api/approvals.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { StackHeader } from '../../components/StackHeader.js';
import { ApprovalCard } from './ApprovalCard.js';

export function ApprovalScreen({ route }) {
  const query = useApproval(route.params.approvalId);
  const approval = query.data;
  return (
    <Screen>
      <StackHeader
        title="Solicitud de aprobación"
        subtitle={APPROVAL_STATE_LABELS[approval?.state]}
      />
      <ScreenScrollView>
        {approval ? (
          <ApprovalCard approval={approval} />
        ) : (
          <QueryPlaceholder query={query} cardCount={1} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
