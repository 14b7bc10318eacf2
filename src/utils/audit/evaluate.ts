import { range } from '../collections';
import { markingLengths } from '../divisions/lengths';
import { divisionOf } from '../divisions/division';
import { mm, toPlaces, type Millimetres } from '../length/decimal';
import { readingOf, ROW_KINDS, rowsOf, type Readings, type Row, type RowKind } from '../divisions/rows';

export type AuditStatus = 'Incomplete' | 'Failing' | 'Complete';

export type Verdict = {
  readonly row: Row;
  readonly valueMm: number | null;
  /** Rounded to 0.1 mm. A row is judged by this figure, the one that it shows. */
  readonly deviationMm: number | null;
  readonly isOutlier: boolean;
};

export type Section = {
  readonly kind: RowKind;
  readonly expected: Millimetres;
  readonly verdicts: readonly Verdict[];
  readonly spreadMm: number | null;
};

export type Audit = {
  readonly status: AuditStatus;
  readonly sections: readonly Section[];
  readonly verdicts: readonly Verdict[];
  readonly pairs: readonly boolean[];
  /** Readings not yet entered plus pairs not yet confirmed. */
  readonly missing: number;
  readonly outliers: number;
  readonly largestSpreadMm: number | null;
};

const isNumber = (value: number | null): value is number => value !== null;

export function judgeRows(readings: Readings): Verdict[] {
  const division = divisionOf(readings.division);
  const expected = markingLengths(division, readings.circumferenceMm);
  return rowsOf(division).map((row) => {
    const valueMm = readingOf(row, readings);
    if (valueMm === null) return { row, valueMm, deviationMm: null, isOutlier: false };
    const deviationMm = toPlaces(mm(valueMm).minus(expected[row.kind]), 1);
    return { row, valueMm, deviationMm, isOutlier: Math.abs(deviationMm) > readings.toleranceMm };
  });
}

function spreadOf(verdicts: readonly Verdict[]): number | null {
  const deviations = verdicts.map((verdict) => verdict.deviationMm).filter(isNumber);
  if (deviations.length === 0) return null;
  return mm(Math.max(...deviations))
    .minus(Math.min(...deviations))
    .toNumber();
}

function statusOf(missing: number, outliers: number): AuditStatus {
  if (missing > 0) return 'Incomplete';
  return outliers > 0 ? 'Failing' : 'Complete';
}

export function evaluateAudit(readings: Readings, confirmedPairs: readonly boolean[]): Audit {
  const division = divisionOf(readings.division);
  const expected = markingLengths(division, readings.circumferenceMm);
  const verdicts = judgeRows(readings);
  const sections = ROW_KINDS.map((kind): Section => {
    const own = verdicts.filter((verdict) => verdict.row.kind === kind);
    return { kind, expected: expected[kind], verdicts: own, spreadMm: spreadOf(own) };
  }).filter((section) => section.verdicts.length > 0);
  const pairs = range(division.oppositePairs.length).map((index) => confirmedPairs[index] === true);
  const missing =
    verdicts.filter((verdict) => verdict.valueMm === null).length + pairs.filter((pair) => !pair).length;
  const outliers = verdicts.filter((verdict) => verdict.isOutlier).length;
  const spreads = sections.map((section) => section.spreadMm).filter(isNumber);
  return {
    status: statusOf(missing, outliers),
    sections,
    verdicts,
    pairs,
    missing,
    outliers,
    largestSpreadMm: spreads.length > 0 ? Math.max(...spreads) : null,
  };
}
