import { divisionOf } from '../divisions/table';
import { findDrift } from './drift';
import { judgeRows, type Verdict } from './evaluate';
import { effectOn, explain, type Evidence, type Fault } from './explain';
import type { Finding } from './findings';
import type { Readings } from './readings';

/** Segments left rougher than this (root mean square) are not explained. Scatter alone leaves 0.5 mm. */
const EXPLAINED_SEGMENTS_MM = 0.9;

const includesAll = (faults: readonly Fault[], others: readonly Fault[]): boolean =>
  others.every((other) => faults.some((fault) => fault.cause === other.cause));

/** States what all the tied explanations share, and lists the rest as options. */
function report([best = [], ...tied]: readonly Fault[][], evidence: Evidence): Finding[] {
  if (best.length === 0) return evidence.outlierRows.length > 0 ? [{ kind: 'unexplained' }] : [];
  const toFindings = (faults: readonly Fault[]): Finding[] =>
    faults.map(({ cause, amounts }) => cause.toFinding(amounts, evidence.circumferenceMm));
  const options = [best];
  for (const rival of tied) {
    if (!options.some((option) => includesAll(option, rival) || includesAll(rival, option)))
      options.push(rival);
  }
  if (options.length === 1) return toFindings(best);
  const isCertain = (fault: Fault): boolean => options.every((option) => includesAll(option, [fault]));
  const doubtful = options.map((option) => toFindings(option.filter((fault) => !isCertain(fault))));
  return [...toFindings(best.filter(isCertain)), { kind: 'ambiguous', options: doubtful }];
}

function evidenceOf(
  { division: code, circumferenceMm, toleranceMm }: Readings,
  verdicts: readonly Verdict[],
): Evidence {
  const division = divisionOf(code);
  const deviations = verdicts.map(({ valueMm, expectedMm }) =>
    valueMm === null ? null : valueMm - expectedMm,
  );
  const outlierRows = [...verdicts.keys()].filter((row) => verdicts[row].isOutlier);
  return { division, circumferenceMm, toleranceMm, deviations, outlierRows };
}

const withoutRows = (evidence: Evidence, rows: readonly number[]): Evidence => ({
  ...evidence,
  deviations: evidence.deviations.map((deviation, row) => (rows.includes(row) ? null : deviation)),
  outlierRows: evidence.outlierRows.filter((row) => !rows.includes(row)),
});

/** Says what is wrong with a ball, from as many readings as there are. See docs/geometry-and-audit.md. */
export function diagnose(readings: Readings, verdicts: readonly Verdict[] = judgeRows(readings)): Finding[] {
  const evidence = evidenceOf(readings, verdicts);
  const explanations = explain(evidence);

  const segmentRows = [...verdicts.keys()].filter((row) => verdicts[row].row.kind === 'segment');
  const errors = segmentRows.flatMap((row) => evidence.deviations[row] ?? []);
  const drift =
    errors.length === segmentRows.length && findDrift(evidence.division, errors, readings.toleranceMm);
  if (!drift) return report(explanations, evidence);

  const leftOver = segmentRows.map((row, at) =>
    (explanations[0] ?? []).reduce((rest, fault) => rest - effectOn(row, fault), errors[at]),
  );
  const isExplained = Math.hypot(...leftOver) / Math.sqrt(leftOver.length) <= EXPLAINED_SEGMENTS_MM;
  if (isExplained && explanations[0]?.length) return report(explanations, evidence);
  const rest = withoutRows(evidence, segmentRows);
  return [drift, ...report(explain(rest), rest)];
}
