import { StyleSheet, View } from 'react-native';
import { useTransitionProcedure } from '../../api/procedures.js';
import { ActionBar } from '../../components/ActionBar.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { Button } from '../../components/ui/Button.js';
import { useRunAction } from '../../components/useRunAction.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { RequestApprovalSheet } from '../Approvals/RequestApprovalSheet.js';
import { AdvanceStageSheet } from './AdvanceStageSheet.js';

export function StageActions({ procedure }) {
  const hasLargeText = useHasLargeText();
  return (
    <ActionBar>
      <View style={hasLargeText ? layoutStyles.stack : layoutStyles.row}>
        <RequestButton procedure={procedure} />
        {procedure.stage === 'borrador' ? (
          <StartButton procedureId={procedure.id} />
        ) : (
          <AdvanceButton procedureId={procedure.id} />
        )}
      </View>
    </ActionBar>
  );
}

/** A procedure without a cost proposes the total of its expenses, which a snapshot row lacks. */
function RequestButton({ procedure: { id, title, costMxn, expenseTotalMxn = '0.00', approval } }) {
  const openOverlay = useOpenOverlay();
  const amountMxn = costMxn === '0.00' ? expenseTotalMxn : costMxn;
  const subject = { type: 'procedure', id, title, amountMxn };
  return (
    <Button
      title="Solicitar aprobación"
      onPress={() => openOverlay(RequestApprovalSheet, { subject, latestApproval: approval })}
      style={styles.action}
    />
  );
}

/** `borrador` has one next stage, so there is nothing to choose in a sheet. */
function StartButton({ procedureId }) {
  const runAction = useRunAction();
  const transitionProcedure = useTransitionProcedure(procedureId);
  const startProcedure = () => transitionProcedure.mutateAsync({ stage: 'en_proceso' });
  return (
    <Button
      title="Iniciar trámite"
      variant="filled"
      isLoading={transitionProcedure.isPending}
      onPress={() => runAction(startProcedure, 'Trámite iniciado')}
      style={styles.action}
    />
  );
}

function AdvanceButton({ procedureId }) {
  const openOverlay = useOpenOverlay();
  return (
    <Button
      title="Avanzar etapa"
      variant="filled"
      onPress={() => openOverlay(AdvanceStageSheet, { procedureId })}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
