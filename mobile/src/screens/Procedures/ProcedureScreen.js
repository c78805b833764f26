import { canEditProcedure, getNextStages, PROCEDURE_KIND_LABELS } from '@lindero/domain/procedures';
import { useCurrentUser, usePortfolio, useSnapshotQuery } from '../../api/portfolio.js';
import { useProcedure } from '../../api/procedures.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { QueryPlaceholderRow } from '../../components/QueryPlaceholderRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { StackHeader } from '../../components/StackHeader.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { ApprovalCard } from '../Approvals/ApprovalCard.js';
import { CancelProcedureSheet } from './CancelProcedureSheet.js';
import { EditProcedureSheet } from './EditProcedureSheet.js';
import { LinkedDocuments } from './LinkedDocuments.js';
import { ProcedureComments } from './ProcedureComments.js';
import { ProcedureExpenses } from './ProcedureExpenses.js';
import { ProcedureNotices } from './ProcedureNotices.js';
import { ProcedureSummary } from './ProcedureSummary.js';
import { StageActions } from './StageActions.js';
import { StageTimeline } from './StageTimeline.js';

export function ProcedureScreen({ route }) {
  const { procedure, detailQuery } = useProcedure(route.params.procedureId);
  // The detail can be newer than the snapshot, which holds its property, owner and documents.
  const snapshotQuery = useSnapshotQuery({ refetchOnMount: 'always' });
  const { propertiesById } = usePortfolio();
  if (!procedure) return <PlaceholderScreen query={detailQuery} />;

  const property = propertiesById.get(procedure.propertyId);
  if (!property) return <PlaceholderScreen query={snapshotQuery} />;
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
          <RowGroup>
            <QueryPlaceholderRow query={detailQuery} title="Historial, gastos y comentarios" />
          </RowGroup>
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
