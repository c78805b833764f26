import { formatDate } from '@lindero/domain/date-formatting';
import { formatMxn } from '@lindero/domain/money';
import { hasDifferentApprovedAmount } from '@lindero/domain/procedures';
import { StyleSheet, View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { AppText } from '../../components/ui/AppText.js';
import { Card } from '../../components/ui/Card.js';
import { Divider } from '../../components/ui/Divider.js';
import { LabeledValue } from '../../components/ui/LabeledValue.js';
import { SPACING } from '../../constants/layout.js';
import { formatShortName } from '../../lib/personNames.js';

// On a small phone, the header truncates a longer title.
const MAX_HEADER_TITLE_LENGTH = 40;

export function ProcedureSummary({ procedure }) {
  // A new owner can be missing until the next synchronization.
  const owner = usePortfolio().usersById.get(procedure.ownerId);
  const { title, dueOn, costMxn, approvedAmountMxn, authority, referenceNumber } = procedure;
  return (
    <Card>
      {title.length > MAX_HEADER_TITLE_LENGTH && <AppText variant="rowTitle">{title}</AppText>}
      <View style={styles.values}>
        <LabeledValue
          label="Responsable"
          value={owner ? formatShortName(owner.displayName) : '…'}
          style={styles.value}
        />
        <LabeledValue label="Fecha límite" value={formatDate(dueOn)} style={styles.value} />
        <LabeledValue label="Costo (MXN)" value={formatMxn(costMxn)} style={styles.value} />
        {hasDifferentApprovedAmount(procedure) && (
          <LabeledValue
            label="Importe aprobado"
            value={formatMxn(approvedAmountMxn)}
            color="warning"
            style={styles.value}
          />
        )}
      </View>
      {(authority !== null || referenceNumber !== null) && (
        <>
          <Divider />
          <View style={styles.values}>
            {authority !== null && (
              <LabeledValue label="Autoridad" value={authority} style={styles.value} />
            )}
            {referenceNumber !== null && (
              <LabeledValue label="Folio" value={referenceNumber} style={styles.value} />
            )}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  value: { flexGrow: 1, flexShrink: 1 },
});
