import { EXTRACTED_FIELDS } from '@lindero/domain/document-fields';
import { findLabelledAmount } from './amount.js';
import { findReferenceNumber } from './reference-number.js';
import { findLabelledText, findPartyName, findPhraseText, getValueText } from './text-fields.js';

/** Returns `{ value, source }` or undefined for each key of EXTRACTED_FIELDS that `type` has. */
export function readFields(layout, type, dates) {
  const { definition } = type;
  const fields = {
    amountMxn: findLabelledAmount(layout, definition.amountLabels, {
      otherLabels: definition.otherAmountLabels,
      otherSuffixes: definition.otherAmountSuffixes,
      isRequired: definition.alwaysHasAmount,
    }),
    referenceNumber: findReferenceNumber(layout, type),
    ...getDateFields(layout, definition, dates),
  };
  for (const [key, label] of Object.entries(definition.fields)) {
    fields[key] =
      EXTRACTED_FIELDS[key].format === 'amount'
        ? findLabelledAmount(layout, [label])
        : findLabelledText(layout, key, label);
  }
  for (const [key, role] of Object.entries(definition.partyFields))
    fields[key] ??= findPartyName(layout, role);
  for (const [key, phrase] of Object.entries(definition.phraseFields))
    fields[key] = findPhraseText(layout, phrase);
  return fields;
}

function getDateFields(layout, definition, { start, validity }) {
  if (definition.validity === 'printed')
    return { startsOn: start && validity.date && { value: start.date, source: start.source } };
  if (!validity.date) return {};
  const { date, span, source } = validity;
  const fiscalYear = date.slice(0, 4);
  const period = getValueText(layout, span);
  return {
    fiscalYear: { value: fiscalYear, source },
    period: { value: period === fiscalYear ? 'Anual' : period, source },
  };
}
