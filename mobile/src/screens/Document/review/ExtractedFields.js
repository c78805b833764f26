import { EXTRACTED_FIELDS, getAmountLabel } from '@lindero/domain/document-fields';
import { Fragment } from 'react';
import { AmountField } from '../../../components/AmountField.js';
import { DateField } from '../../../components/DateField.js';
import { OptionSheet } from '../../../components/OptionSheet.js';
import { useOpenOverlay } from '../../../components/OverlayProvider.js';
import { Button } from '../../../components/ui/Button.js';
import { Columns } from '../../../components/ui/Columns.js';
import { TextField } from '../../../components/ui/TextField.js';
import { isDateInput, listExtractedKeys } from './reviewValues.js';
import { SourceHint } from './SourceHint.js';

const MAIN_KEYS = ['amountMxn', 'referenceNumber'];
const MAX_HALF_WIDTH_LENGTH = 14;
const MAX_SINGLE_LINE_LENGTH = 36;

/** The amount, the folio, every other field that was read, and a way to add one that was not. */
export function ExtractedFields({ document, documentType, form }) {
  const openOverlay = useOpenOverlay();
  const keys = listExtractedKeys(form.values);
  const MainFieldsLayout =
    form.initialValues.referenceNumber.length > MAX_HALF_WIDTH_LENGTH ? Fragment : Columns;

  async function addField() {
    const options = Object.entries(EXTRACTED_FIELDS)
      .filter(([key]) => !keys.includes(key))
      .map(([key, { label }]) => ({ value: key, label }));
    const option = await openOverlay(OptionSheet, { title: 'Agregar otro dato', options });
    if (option) form.setFieldValue(option.value, '');
  }

  const renderField = (key, label = EXTRACTED_FIELDS[key].label) => (
    <ExtractedField key={key} name={key} label={label} source={document.sources[key]} form={form} />
  );

  return (
    <>
      <MainFieldsLayout>
        {renderField('amountMxn', `${getAmountLabel(documentType?.key)} (MXN)`)}
        {renderField('referenceNumber')}
      </MainFieldsLayout>
      {keys.filter((key) => !MAIN_KEYS.includes(key)).map((key) => renderField(key))}
      <Button title="Agregar otro dato" icon="add" size="medium" onPress={addField} />
    </>
  );
}

function ExtractedField({ name, label, source, form }) {
  const initialValue = form.initialValues[name];
  const footer = form.values[name] === initialValue && <SourceHint source={source} />;
  if (isDateInput(name, initialValue))
    return (
      <DateField
        label={label}
        footer={footer}
        isClearable
        {...form.getFieldProps(name)}
        value={form.values[name] || null}
      />
    );
  const inputProps = { label, footer, ...form.getTextFieldProps(name) };
  if (EXTRACTED_FIELDS[name].format === 'amount') return <AmountField {...inputProps} />;
  return (
    <TextField
      autoCorrect={false}
      multiline={initialValue?.length > MAX_SINGLE_LINE_LENGTH}
      {...inputProps}
    />
  );
}
