import { useNavigation } from '@react-navigation/native';
import { usePortfolio } from '../../api/portfolio.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { getDocumentStatus, isInArchivedProperty } from '../../lib/documentSummary.js';
import { useRenewal } from '../Procedures/useRenewal.js';

/** Says why `document` is not simply the current one of an active property. */
export function DocumentNotices({ document, versions, onOpenVersion }) {
  const portfolio = usePortfolio();
  const currentVersion = versions.find(({ state }) => state === 'filed');
  return (
    <>
      {isInArchivedProperty(document, portfolio) && (
        <Notice tone="warning" icon="archive" text="Inmueble archivado: es de solo lectura" />
      )}
      {Boolean(document.reviewReason) && <Notice tone="warning" text={document.reviewReason} />}
      {currentVersion && currentVersion !== document && (
        <Notice
          icon="time"
          text={`Estás viendo la versión ${document.version}. Ver la actual`}
          onPress={() => onOpenVersion(currentVersion.id)}
        />
      )}
    </>
  );
}

/** Leads to the open renewal of a current `document`, or offers one once it is due. */
export function RenewalPrompt({ document }) {
  const navigation = useNavigation();
  const portfolio = usePortfolio();
  const { openProcedure, startRenewal } = useRenewal(document);
  if (openProcedure)
    return (
      <Notice
        icon="clipboard"
        text={`En trámite: ${openProcedure.title}`}
        onPress={() => navigation.navigate('Procedure', { procedureId: openProcedure.id })}
      />
    );
  if (getDocumentStatus(document, portfolio) === 'vigente') return null;
  return <Button title="Renovar" icon="refresh" size="medium" onPress={startRenewal} />;
}
