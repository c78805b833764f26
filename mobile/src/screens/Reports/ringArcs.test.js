import { computeRingArcs } from './ringArcs.js';

const CIRCUMFERENCE = 360;

function computeArcs(countsByStatus) {
  const figures = Object.entries(countsByStatus).map(([status, count]) => ({ status, count }));
  return computeRingArcs(figures, CIRCUMFERENCE);
}

test('the only status with a count fills the ring', () => {
  expect(computeArcs({ vigente: 0, faltante: 7 })).toEqual([
    { status: 'faltante', start: 0, length: CIRCUMFERENCE },
  ]);
});

test('one document among thousands has a visible arc', () => {
  const [, expiredArc] = computeArcs({ vigente: 30_000, vencido: 1 });

  expect(expiredArc.length).toBeGreaterThanOrEqual(3);
});

test('equal counts take one half each, with a gap after it', () => {
  expect(computeArcs({ vigente: 5, vencido: 5 })).toMatchObject([
    { start: 0, length: 178 },
    { start: 180, length: 178 },
  ]);
});
