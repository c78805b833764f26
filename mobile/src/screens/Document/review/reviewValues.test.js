import { buildDocument, buildPortfolioWithDocuments } from '../../../../test/support/portfolios.js';
import { buildConfirmation, getConfirmationErrors, getInitialValues } from './reviewValues.js';

const DOCUMENT = buildDocument({
  hasNoExpiry: false,
  extracted: { amountMxn: '48316.00', cadastralValue: '9000000.00', owner: 'Grupo Altamar' },
});
const PORTFOLIO = buildPortfolioWithDocuments([DOCUMENT]);

function buildEditedConfirmation(changes) {
  const values = { ...getInitialValues(DOCUMENT, PORTFOLIO), ...changes };
  return buildConfirmation(values, DOCUMENT, PORTFOLIO);
}

test('an untouched form changes no extracted field', () => {
  expect(buildEditedConfirmation().extracted).toEqual({});
});

test('a blank input clears its field', () => {
  expect(buildEditedConfirmation({ amountMxn: ' ' }).extracted).toEqual({ amountMxn: null });
});

test('a type that does not expire drops the hidden expiry date', () => {
  expect(buildEditedConfirmation({ typeId: 'escritura' }).expiresOn).toBeNull();
});

test('an ambiguous amount is an error of its own field', () => {
  const confirmation = buildEditedConfirmation({ amountMxn: '12,50' });

  expect(getConfirmationErrors(confirmation, PORTFOLIO)).toMatchObject({
    amountMxn: 'Escribe un importe de 0 o más, como 12,500.00',
  });
});

test('the type "Otro" needs a label that is not blank', () => {
  const confirmation = buildEditedConfirmation({ typeId: 'otro', label: ' ' });

  expect(getConfirmationErrors(confirmation, PORTFOLIO)).toMatchObject({
    label: 'Escribe una etiqueta para identificarlo',
  });
});

test('"Sin vencimiento" replaces the expiry date', () => {
  expect(buildEditedConfirmation({ hasNoExpiry: true })).toMatchObject({
    hasNoExpiry: true,
    expiresOn: null,
  });
});
