import { formatElapsedTime } from '@lindero/domain/date-formatting';
import { formatMxn } from '@lindero/domain/money';
import { StyleSheet, View } from 'react-native';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { RowGroup } from '../../components/ui/RowGroup.js';
import { SectionButton } from '../../components/ui/SectionButton.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { formatShortName } from '../../lib/personNames.js';
import { useDevice } from '../../lib/services.js';
import { ApprovalStateBadge } from '../Approvals/ApprovalStateBadge.js';
import { ExpenseSheet } from './ExpenseSheet.js';
import { useOpenExpense } from './useOpenExpense.js';

const EXPENSE_STATE_LABELS = {
  pending: 'En aprobación',
  approved: 'Aprobado',
  rejected: 'Rechazado',
};

export function ProcedureExpenses({
  detail: { id: procedureId, expenses, expenseTotalMxn },
  canEdit,
}) {
  const openOverlay = useOpenOverlay();
  if (expenses.length === 0 && !canEdit) return null;
  const hasRejectedExpense = expenses.some(({ approval }) => approval?.state === 'rejected');
  return (
    <>
      <SectionHeader
        title="Gastos"
        action={
          canEdit && (
            <SectionButton
              title="Agregar"
              label="Agregar gasto"
              onPress={() => openOverlay(ExpenseSheet, { procedureId })}
            />
          )
        }
      />
      {expenses.length === 0 ? (
        <Card>
          <AppText variant="secondary">Registra aquí derechos, honorarios y otros pagos.</AppText>
        </Card>
      ) : (
        <RowGroup>
          {expenses.map((expense) => (
            <ExpenseRow
              key={expense.id}
              procedureId={procedureId}
              expense={expense}
              canEdit={canEdit}
            />
          ))}
          {expenses.length > 1 && (
            <ListRow
              title="Total"
              subtitle={hasRejectedExpense ? 'Sin los gastos rechazados' : undefined}
              trailing={<Amount amountMxn={expenseTotalMxn} />}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

function ExpenseRow({ procedureId, expense, canEdit }) {
  const device = useDevice();
  const openExpense = useOpenExpense({ procedureId, expense, canEdit });
  const { concept, amountMxn, authorName, createdAt, approval } = expense;
  const stateLabel = EXPENSE_STATE_LABELS[approval?.state];
  return (
    <ListRow
      title={concept}
      subtitle={`${formatShortName(authorName)} · ${formatElapsedTime(createdAt, device.now())}`}
      trailing={
        <View style={styles.trailing}>
          <Amount amountMxn={amountMxn} />
          {stateLabel && <ApprovalStateBadge state={approval.state} text={stateLabel} />}
        </View>
      }
      onPress={openExpense}
    >
      {approval?.state === 'rejected' && (
        <AppText variant="secondary" color="danger">
          {approval.note}
        </AppText>
      )}
    </ListRow>
  );
}

function Amount({ amountMxn }) {
  return (
    <AppText variant="bodyStrong" isTabular>
      {formatMxn(amountMxn)}
    </AppText>
  );
}

const styles = StyleSheet.create({ trailing: { alignItems: 'flex-end', gap: 2 } });
