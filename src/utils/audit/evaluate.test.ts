import * as fc from 'fast-check';
import { idealBall, measure } from '../../../testing/simulateBall';
import { english } from '../../../testing/words';
import { rowsOfKind } from '../divisions/rows';
import { DIVISION_CODES, divisionOf } from '../divisions/table';
import { formatLength } from '../length/formatLength';
import { rowName } from '../words/names';
import { evaluateAudit } from './evaluate';

const blank = { pole: [], segment: [], edge: [] };

test.each([
  ['C10', 400, 'edge', 73.5, 2, '+3.0', true],
  ['C10', 400, 'edge', 73.5, 3, '+3.0', false],
  ['C10', 400, 'edge', 73.6, 3, '+3.1', true],
  ['S4', 124.8, 'pole', 64.4, 2, '+2.0', false],
  ['C8', 401, 'edge', 98.2, 2, '−2.1', true],
  ['C10', 400, 'edge', 70.5, 1, '0.0', false],
  ['C10', 400, 'edge', 70.45, 1, '0.0', false],
])(
  '%s, C = %d: a %s of %d at tolerance %d shows %s',
  (division, circumferenceMm, kind, value, toleranceMm, shown, isOutlier) => {
    const { verdicts } = evaluateAudit(
      { ...blank, division, circumferenceMm, toleranceMm, [kind]: [value] },
      [],
    );
    const verdict = verdicts.find(({ valueMm }) => valueMm !== null);
    expect([formatLength(verdict.deviationMm, 'deviation'), verdict.isOutlier]).toEqual([shown, isOutlier]);
  },
);

test('spread is the range of the shown deviations, and missing counts pairs too', () => {
  const readings = {
    division: 'C8',
    circumferenceMm: 400,
    toleranceMm: 2,
    pole: [200.1, 199.8],
    segment: [103, null, 99.94],
    edge: [],
  };
  const audit = evaluateAudit(readings, [true]);
  expect(audit.sections.map((section) => section.spreadMm)).toEqual([null, 0.3, 3.1, null]);
  expect(audit).toMatchObject({ status: 'Incomplete', missing: 18, outliers: 1, largestSpreadMm: 3.1 });
});

test('a pole route names where it crosses the obi', () => {
  const names = (code) =>
    rowsOfKind(divisionOf(code), 'pole').map((row) => rowName(row, english).replace('N–S over ', ''));
  expect(names('S8')).toEqual(['E1', 'E3', 'E5', 'E7']);
  expect(names('C10')).toEqual(['E1', 'mid E3–E4', 'E6', 'mid E8–E9']);
});

/** A true ball with a few rows changed by a known number of tenths, or left out. */
const audits = fc
  .record({
    code: fc.constantFrom(...DIVISION_CODES),
    tenths: fc.integer({ min: 1000, max: 10000 }),
    changes: fc.array(fc.tuple(fc.nat(46), fc.option(fc.integer({ min: -40, max: 40 }))), { maxLength: 3 }),
    unconfirmed: fc.nat(24),
  })
  .map(({ code, tenths, changes, unconfirmed }) => {
    const division = divisionOf(code);
    const readings = measure(idealBall(code, tenths / 10));
    const rows = division.rows;
    const byRow = new Map(changes.map(([at, change]) => [rows[at % rows.length], change]));
    for (const [{ kind, index }, change] of byRow)
      readings[kind][index] = change === null ? null : readings[kind][index] + change / 10;
    return {
      readings,
      pairs: division.oppositePairs.map((_, at) => at !== unconfirmed),
      changes: [...byRow].map(([{ kind }, tenths]) => ({ kind, tenths })),
    };
  });
const TOLERANCES = [1, 1.5, 2, 2.5, 3];

test('an audit is Complete exactly when everything is present, confirmed and in tolerance', () => {
  fc.assert(
    fc.property(audits, fc.constantFrom(...TOLERANCES), ({ readings, pairs, changes }, toleranceMm) => {
      const isFilled =
        !pairs.includes(false) &&
        changes.every(({ kind, tenths }) => tenths !== null || ['girth', 'height'].includes(kind));
      const isWithin = changes.every(
        ({ kind, tenths }) => Math.abs(tenths) <= toleranceMm * (kind === 'girth' ? 20 : 10),
      );
      expect(evaluateAudit({ ...readings, toleranceMm }, pairs).status).toBe(
        isFilled ? (isWithin ? 'Complete' : 'Failing') : 'Incomplete',
      );
    }),
    { numRuns: 300 },
  );
});

test('raising the tolerance never makes an audit worse', () => {
  fc.assert(
    fc.property(audits, ({ readings, pairs }) => {
      const results = TOLERANCES.map((toleranceMm) => evaluateAudit({ ...readings, toleranceMm }, pairs));
      results.slice(1).forEach((looser, at) => {
        expect(looser.outliers).toBeLessThanOrEqual(results[at].outliers);
        expect(results[at].status === 'Failing' ? ['Failing', 'Complete'] : [results[at].status]).toContain(
          looser.status,
        );
      });
    }),
  );
});
