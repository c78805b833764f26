import { canEditProcedure, getNextStages, PROCEDURE_KIND_LABELS } from '@lindero/domain/procedures';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser, usePortfolio, useSnapshotQuery } from '../../api/portfolio.js';
import { useProcedure } from '../../api/procedures.js';
import { ActionBar } from '../../components/ActionBar.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { Skeleton } from '../../components/Skeleton.js';
import { StackHeader } from '../../components/StackHeader.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Notice } from '../../components/ui/Notice.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { layoutStyles } from '../../styles/layoutStyles.js';
import { ApprovalCard } from '../Approvals/ApprovalCard.js';
import { RequestApprovalSheet } from '../Approvals/RequestApprovalSheet.js';
import { AdvanceStageSheet } from './AdvanceStageSheet.js';
import { CancelProcedureSheet } from './CancelProcedureSheet.js';
import { EditProcedureSheet } from './EditProcedureSheet.js';
import { LinkedDocuments } from './LinkedDocuments.js';
import { ProcedureComments } from './ProcedureComments.js';
import { ProcedureExpenses } from './ProcedureExpenses.js';
import { ProcedureNotices } from './ProcedureNotices.js';
import { ProcedureSummary } from './ProcedureSummary.js';
import { StageTimeline } from './StageTimeline.js';

export function ProcedureScreen({ route }) {
  const { procedure, detailQuery } = useProcedure(route.params.procedureId);
  const { propertiesById, usersById } = usePortfolio();
  if (!procedure) return <PlaceholderScreen query={detailQuery} />;

  const property = propertiesById.get(procedure.propertyId);
  if (!property || !usersById.has(procedure.ownerId)) return <UnsyncedProcedure />;
  return (
    <ProcedureDetail
      key={procedure.id}
      procedure={procedure}
      property={property}
      detailQuery={detailQuery}
    />
  );
}

function ProcedureDetail({ procedure, property, detailQuery }) {
  const openOverlay = useOpenOverlay();
  const canEdit = canEditProcedure(useCurrentUser(), procedure) && !property.archived;
  const canChangeStage = canEdit && getNextStages(procedure.stage).length > 0;
  const openSheet = (Component) => openOverlay(Component, { procedureId: procedure.id });
  const detail = detailQuery.data;
  return (
    <Screen>
      <StackHeader
        title={procedure.title}
        subtitle={`${property.name} · ${PROCEDURE_KIND_LABELS[procedure.kind]}`}
        action={
          canEdit && (
            <IconButton
              icon="create-outline"
              label="Editar trámite"
              onPress={() => openSheet(EditProcedureSheet)}
            />
          )
        }
      />
      <ScreenScrollView>
        <ProcedureNotices procedure={procedure} property={property} canEdit={canEdit} />
        <ProcedureSummary procedure={procedure} />
        {procedure.approval?.state === 'pending' && (
          <ApprovalCard approval={procedure.approval} isInSubject />
        )}
        <StageTimeline procedure={procedure} />
        <LinkedDocuments procedure={procedure} property={property} canEdit={canEdit} />
        {detail ? (
          <>
            <ProcedureExpenses
              detail={detail}
              canEdit={canEdit && procedure.stage !== 'cancelado'}
            />
            <ProcedureComments detail={detail} canComment={!property.archived} />
          </>
        ) : (
          <DetailPlaceholder query={detailQuery} />
        )}
        {canChangeStage && (
          <Button
            title="Cancelar trámite"
            variant="text"
            tone="danger"
            size="medium"
            onPress={() => openSheet(CancelProcedureSheet)}
          />
        )}
      </ScreenScrollView>
      {canChangeStage && <StageActions procedure={procedure} />}
    </Screen>
  );
}

function StageActions({ procedure: { id, title, costMxn } }) {
  const openOverlay = useOpenOverlay();
  const hasLargeText = useHasLargeText();
  const subject = { type: 'procedure', id, title, amountMxn: costMxn };
  return (
    <ActionBar>
      <View style={hasLargeText ? layoutStyles.stack : layoutStyles.row}>
        <Button
          title="Solicitar aprobación"
          onPress={() => openOverlay(RequestApprovalSheet, { subject })}
          style={styles.action}
        />
        <Button
          title="Avanzar etapa"
          variant="filled"
          onPress={() => openOverlay(AdvanceStageSheet, { procedureId: id })}
          style={styles.action}
        />
      </View>
    </ActionBar>
  );
}

/** Stands for the sections that the snapshot lacks. */
function DetailPlaceholder({ query }) {
  if (query.isPaused)
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline"
        text="Requiere conexión para ver el historial, los gastos y los comentarios"
      />
    );
  if (query.isError)
    return (
      <Notice
        tone="danger"
        text="No pudimos cargar el historial, los gastos ni los comentarios. Reintentar"
        onPress={query.refetch}
      />
    );
  return <Skeleton cardCount={1} />;
}

/** A push can name a procedure whose property or owner is newer than the snapshot. */
function UnsyncedProcedure() {
  return <PlaceholderScreen query={useSnapshotQuery({ refetchOnMount: 'always' })} />;
}

function PlaceholderScreen({ query }) {
  return (
    <Screen>
      <StackHeader title="Trámite" />
      <ScreenScrollView>
        <QueryPlaceholder query={query} cardCount={3} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
