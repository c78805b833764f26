import { formatDate, formatDateTime, formatExpiry } from '@lindero/domain/date-formatting';
import {
  EXTRACTED_FIELDS,
  formatExtractedValue,
  getAmountLabel,
} from '@lindero/domain/document-fields';
import { formatFileSize } from '@lindero/domain/text';
import { StyleSheet, View } from 'react-native';
import { usePortfolio } from '../../api/portfolio.js';
import { AppText } from '../../components/ui/AppText.js';
import { Badge } from '../../components/ui/Badge.js';
import { Card } from '../../components/ui/Card.js';
import { Divider } from '../../components/ui/Divider.js';
import { LabeledValue } from '../../components/ui/LabeledValue.js';
import { SPACING } from '../../constants/layout.js';
import { SLOT_STATUS_ICONS, SLOT_STATUS_TONES } from '../../constants/slotStatuses.js';
import { getDocumentStatus } from '../../lib/documentSummary.js';
import { useHasLargeText } from '../../lib/useHasLargeText.js';
import { layoutStyles } from '../../styles/layoutStyles.js';

const MAX_HALF_WIDTH_LENGTH = 16;

export function DocumentFieldsCard({ document }) {
  const portfolio = usePortfolio();
  const hasLargeText = useHasLargeText();
  const fields = listFields(document, portfolio.documentTypesById.get(document.typeId));
  const { displayName } = portfolio.usersById.get(document.uploadedBy);
  const getWidthStyle = (value) =>
    hasLargeText || value.length > MAX_HALF_WIDTH_LENGTH ? styles.fullWidth : styles.halfWidth;

  return (
    <Card>
      <View style={[layoutStyles.spreadRow, styles.header]}>
        <AppText variant="rowTitle" role="heading">
          Datos del documento
        </AppText>
        <Badge {...getBadgeProps(document, portfolio)} />
      </View>
      <View style={styles.fields}>
        {fields.map(({ key, label, value }) => (
          <LabeledValue key={key} label={label} value={value} style={getWidthStyle(value)} />
        ))}
      </View>
      <Divider />
      <AppText variant="secondary">
        {`Lo subió ${displayName} · ${formatDateTime(document.uploadedAt)} · ${formatFileSize(document.sizeBytes)}`}
      </AppText>
    </Card>
  );
}

/** `documentType` is undefined for a document whose type was not recognized. */
function listFields({ issuedOn, expiresOn, hasNoExpiry, extracted }, documentType) {
  const formatOptionalDate = (date) => (date ? formatDate(date) : 'Sin fecha');
  const neverExpires = hasNoExpiry || documentType?.expires === false;
  const extractedFields = Object.entries(EXTRACTED_FIELDS)
    .filter(([key]) => extracted[key])
    .map(([key, { label }]) => ({
      key,
      label: key === 'amountMxn' ? getAmountLabel(documentType?.key) : label,
      value: formatExtractedValue(key, extracted[key]),
    }));
  return [
    { key: 'issuedOn', label: 'Expedición', value: formatOptionalDate(issuedOn) },
    {
      key: 'expiresOn',
      label: 'Vencimiento',
      value: neverExpires ? 'No vence' : formatOptionalDate(expiresOn),
    },
    ...extractedFields,
  ];
}

function getBadgeProps(document, portfolio) {
  if (document.version === null)
    return { text: 'Sin confirmar', tone: 'warning', icon: 'help-circle' };
  if (document.state !== 'filed') return { text: 'No es la actual' };
  const status = getDocumentStatus(document, portfolio);
  return {
    text: status === 'vigente' ? 'Vigente' : formatExpiry(document.expiresOn, portfolio.today),
    tone: SLOT_STATUS_TONES[status],
    icon: SLOT_STATUS_ICONS[status],
  };
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap' },
  fields: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  halfWidth: { width: '50%', paddingRight: SPACING.xs },
  fullWidth: { width: '100%' },
});
