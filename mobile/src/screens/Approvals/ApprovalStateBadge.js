import { APPROVAL_STATE_LABELS } from '@lindero/domain/approvals';
import { Badge } from '../../components/ui/Badge.js';

const STATE_APPEARANCES = {
  pending: { tone: 'warning', icon: 'time' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo' },
};

export function ApprovalStateBadge({ state, text = APPROVAL_STATE_LABELS[state] }) {
  return <Badge text={text} {...STATE_APPEARANCES[state]} />;
}
