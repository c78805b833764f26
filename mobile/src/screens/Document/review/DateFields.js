import { formatDate } from '@lindero/domain/date-formatting';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../../components/DateField.js';
import { Checkbox } from '../../../components/ui/Checkbox.js';
import { Columns } from '../../../components/ui/Columns.js';
import { SPACING } from '../../../constants/layout.js';
import { SourceHint } from './SourceHint.js';
import { Suggestions } from './Suggestions.js';

/** `documentType` is undefined until the user has chosen one. */
export function DateFields({ document, documentType, form }) {
  const { issuedOn, hasNoExpiry } = form.values;
  const canExpire = documentType?.expires ?? true;
  const needsExpiry = canExpire && !hasNoExpiry;
  const expiresOn = needsExpiry ? form.values.expiresOn : null;
  const unusedDates = document.candidates.dates
    .map(({ date }) => date)
    .filter((date) => date !== issuedOn && date !== expiresOn)
    .sort()
    .map((date) => ({ value: date, label: formatDate(date) }));

  return (
    <View style={styles.fields}>
      <Columns>
        <DateField
          label="Expedición"
          isClearable
          footer={<SourceHint source={findDateSource(document, 'issuedOn', issuedOn)} />}
          {...form.getFieldProps('issuedOn')}
        />
        {canExpire && (
          <DateField
            label="Vencimiento"
            isClearable
            disabled={hasNoExpiry}
            placeholder={hasNoExpiry ? 'No vence' : undefined}
            footer={<SourceHint source={findDateSource(document, 'expiresOn', expiresOn)} />}
            {...form.getFieldProps('expiresOn')}
            value={expiresOn}
          />
        )}
      </Columns>
      <Suggestions
        title="Expedido el"
        options={unusedDates}
        accessibilitySuffix=" como expedición"
        onChoose={(date) => form.setFieldValue('issuedOn', date)}
      />
      {needsExpiry && (
        <Suggestions
          title="Vence el"
          options={unusedDates}
          accessibilitySuffix=" como vencimiento"
          onChoose={(date) => form.setFieldValue('expiresOn', date)}
        />
      )}
      {canExpire && <Checkbox label="Sin vencimiento" {...form.getFieldProps('hasNoExpiry')} />}
    </View>
  );
}

function findDateSource(document, fieldName, date) {
  const fieldSource = date === document[fieldName] ? document.sources[fieldName] : undefined;
  return fieldSource ?? document.candidates.dates.find((other) => other.date === date)?.source;
}

const styles = StyleSheet.create({ fields: { gap: SPACING.xs } });
