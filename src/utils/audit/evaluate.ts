import { memoize, range } from '../collections';
import { ROW_KINDS, type AuditRow, type RowKind } from '../divisions/definition';
import { divisionOf } from '../divisions/table';
import { mm, toPlaces, type Millimetres } from '../length/decimal';
import { lengthOf, type Share } from '../length/share';
import { readingOf, type Readings } from './readings';

export type AuditStatus = 'Incomplete' | 'Failing' | 'Complete';

export type Verdict = {
  readonly row: AuditRow;
  readonly expectedMm: number;
  /** How far the reading may be off. */
  readonly limitMm: number;
  readonly valueMm: number | null;
  /** Rounded to 0.1 mm. A row is judged by this figure, the one that it shows. */
  readonly deviationMm: number | null;
  readonly isOutlier: boolean;
};

export type Section = {
  readonly kind: RowKind;
  readonly verdicts: readonly Verdict[];
  readonly spreadMm: number | null;
};

export type Audit = {
  readonly status: AuditStatus;
  readonly sections: readonly Section[];
  readonly verdicts: readonly Verdict[];
  readonly pairs: readonly boolean[];
  /** Required readings not yet entered plus pairs not yet confirmed. */
  readonly missing: number;
  readonly outliers: number;
  readonly largestSpreadMm: number | null;
};

const isNumber = (value: number | null): value is number => value !== null;

export function judgeRows(readings: Readings): Verdict[] {
  const expectedFor = memoize((share: Share): [Millimetres, number] => {
    const exact = lengthOf(share, readings.circumferenceMm);
    return [exact, exact.toNumber()];
  });
  return divisionOf(readings.division).rows.map((row) => {
    const [exact, expectedMm] = expectedFor(row.share);
    const limitMm = readings.toleranceMm * row.allowance;
    const valueMm = readingOf(row, readings);
    const deviationMm = valueMm === null ? null : toPlaces(mm(valueMm).minus(exact), 1);
    return {
      row,
      expectedMm,
      limitMm,
      valueMm,
      deviationMm,
      isOutlier: Math.abs(deviationMm ?? 0) > limitMm,
    };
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
  const verdicts = judgeRows(readings);
  const sections = ROW_KINDS.map((kind): Section => {
    const own = verdicts.filter((verdict) => verdict.row.kind === kind);
    return { kind, verdicts: own, spreadMm: spreadOf(own) };
  }).filter((section) => section.verdicts.length > 0);
  const pairCount = divisionOf(readings.division).oppositePairs.length;
  const pairs = range(pairCount).map((index) => confirmedPairs[index] === true);
  const missing =
    verdicts.filter(({ row, valueMm }) => row.isRequired && valueMm === null).length +
    pairs.filter((pair) => !pair).length;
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
