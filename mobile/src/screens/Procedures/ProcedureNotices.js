import { formatMxn } from '@lindero/domain/money';
import { formatDelay, isProcedureOpen, isProcedureOverdue } from '@lindero/domain/procedures';
import { usePortfolio } from '../../api/portfolio.js';
import { Notice } from '../../components/ui/Notice.js';
import { formatShortName } from '../../lib/personNames.js';
import { RejectionNotice } from '../Approvals/RejectionNotice.js';
import { useRenewalUpload } from './useRenewalUpload.js';

export function ProcedureNotices({ procedure, property, canEdit }) {
  const { today } = usePortfolio();
  const renewalUpload = useRenewalUpload(procedure);
  const { approval, stage, dueOn } = procedure;
  const isOpen = isProcedureOpen(procedure);
  if (property.archived)
    return <Notice tone="warning" icon="archive" text="Inmueble archivado: es de solo lectura" />;
  return (
    <>
      {isProcedureOverdue(procedure, today) && (
        <Notice tone="danger" text={formatDelay(dueOn, today)} />
      )}
      {isOpen && approval?.state === 'rejected' && <RejectionNotice approval={approval} />}
      {isOpen && approval?.state === 'approved' && (
        <Notice
          tone="success"
          text={`${formatShortName(approval.deciderName)} aprobó ${formatMxn(approval.amountMxn)}`}
        />
      )}
      {stage === 'concluido' && renewalUpload && (
        <Notice
          tone="warning"
          icon="cloud-upload"
          text={`Falta subir la nueva versión de «${renewalUpload.documentTitle}»`}
          onPress={renewalUpload.startRenewalUpload}
        />
      )}
      {isOpen && !canEdit && (
        <Notice
          tone="neutral"
          icon="lock-closed"
          text="Solo su responsable o un aprobador puede modificarlo. Tú puedes comentar"
        />
      )}
    </>
  );
}
