import { formatCaption, sortByPriority } from './approvalList.js';

test('decidable requests come first and resolved ones last', () => {
  const resolved = { state: 'rejected', canDecide: false };
  const pending = { state: 'pending', canDecide: false };
  const decidable = { state: 'pending', canDecide: true };

  expect(sortByPriority([resolved, pending, decidable])).toEqual([decidable, pending, resolved]);
});

test.each([
  [0, '0.00', 'Sin pendientes'],
  [1, '0.00', '1 pendiente'],
  [2, '30950.00', '2 pendientes · $30,950.00'],
])('the caption of %i requests for %s is "%s"', (pendingCount, pendingAmountMxn, expected) => {
  expect(formatCaption({ pendingCount, pendingAmountMxn })).toBe(expected);
});
