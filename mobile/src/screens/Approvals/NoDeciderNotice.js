import { ROLE_LABELS } from '@lindero/domain/roles';
import { Notice } from '../../components/ui/Notice.js';

export function NoDeciderNotice({ approverRole }) {
  const roleName = ROLE_LABELS[approverRole].toLowerCase();
  return (
    <Notice
      tone="warning"
      text={`Nadie más puede resolverla. Quedará pendiente hasta que otra persona tenga el rol de ${roleName}`}
    />
  );
}
