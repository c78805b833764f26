import { Notice } from '../../components/ui/Notice.js';
import { formatShortName } from '../../lib/personNames.js';

export function RejectionNotice({ approval: { deciderName, note } }) {
  return (
    <Notice
      tone="warning"
      icon="close-circle"
      text={`${formatShortName(deciderName)} rechazó la solicitud: ${note}`}
    />
  );
}
