import { maxBy } from '../collections';
import type { AuditRow } from '../divisions/definition';
import { rowsOfKind } from '../divisions/rows';
import { toPlaces } from '../length/decimal';
import type { Evidence } from './evidence';
import type { Finding } from './findings';
import { isBlamed, type Explanation } from './fit/explain';
import { amountOf } from './fit/fit';
import { shapeOf, SIZE } from './model/ball';
import { bulgeOf, widestSpreadOf } from './model/shape';

/** Girths that differ by less than this share of C are those of a good ball, unless they fail a row. */
const EGG_SPREAD_SHARE = 0.015;
/** The three girth rows describe the bulge if they show this share of it. */
const SHOWN_BY_GIRTHS = 0.5;
/** A smaller error of size changes no bench value by a step of the tape, bar the longest. */
const NOTABLE_SIZE_MM = 3;
/** A way of measuring that puts each row this far off is worth changing whatever the tolerance. */
const NOTABLE_METHOD_MM = 1;
/** A cause is what fails a row if it accounts for this share of the row's limit. */
const SHARE_OF_LIMIT = 0.75;

const failsARow = ({ observations }: Evidence, effectOn: (row: AuditRow) => number): boolean =>
  observations.some(
    ({ row, isOutlier, deviationMm, limitMm }) =>
      isOutlier && Math.sign(deviationMm) * effectOn(row) > SHARE_OF_LIMIT * limitMm,
  );

export function roundnessFinding(explanation: Explanation, evidence: Evidence): Finding | undefined {
  const shapeMm = shapeOf(explanation.ball);
  const widestMm = widestSpreadOf(shapeMm);
  const isEgg = widestMm > Math.max(EGG_SPREAD_SHARE * evidence.circumferenceMm, evidence.toleranceMm);
  if (!isBlamed(explanation, 'roundness')) return undefined;
  if (!isEgg && !failsARow(evidence, (row) => bulgeOf(row, shapeMm))) return undefined;

  // Girths that are read are quoted as read, so that the advice agrees with the screen.
  const rows = rowsOfKind(evidence.division, 'girth');
  const read = evidence.observations.filter(({ row }) => rows.includes(row));
  const girthsMm =
    read.length === rows.length
      ? read.map(({ deviationMm }) => deviationMm)
      : rows.map((row) => bulgeOf(row, shapeMm));
  const [longest, shortest] = [1, -1].map((way) => maxBy(rows, ({ index }) => way * girthsMm[index]).index);
  const shownMm = girthsMm[longest] - girthsMm[shortest];
  return shownMm > SHOWN_BY_GIRTHS * widestMm
    ? { kind: 'roundness', spreadMm: toPlaces(shownMm, 1), girths: { longest, shortest } }
    : { kind: 'roundness', spreadMm: toPlaces(widestMm, 1), girths: null };
}

export function sizeFinding(
  explanation: Explanation,
  evidence: Evidence,
): (Finding & { kind: 'circumference' }) | undefined {
  const extraMm = explanation.ball[SIZE];
  const matters =
    Math.abs(extraMm) > NOTABLE_SIZE_MM ||
    failsARow(evidence, ({ share }) => (extraMm * share[0]) / share[1]);
  const impliedMm = toPlaces(evidence.circumferenceMm + extraMm, 1);
  return isBlamed(explanation, 'circumference') && matters && impliedMm > 0
    ? { kind: 'circumference', impliedMm }
    : undefined;
}

/** A fault in the way of measuring, which puts many rows in doubt at once. */
export function methodFinding({ fit }: Explanation): Finding | undefined {
  const zero = fit.blamed.find(({ cause }) => cause.kind === 'tape-zero');
  const offsetMm = zero ? toPlaces(amountOf(fit, zero) * zero.effects[0].by[0], 1) : 0;
  if (Math.abs(offsetMm) >= NOTABLE_METHOD_MM) return { kind: 'tape-zero', offsetMm };
  const rows = fit.blamed.flatMap(({ cause, effects }) =>
    cause.kind === 'chords' && -effects[0].by[0] >= NOTABLE_METHOD_MM ? cause.rows : [],
  );
  return rows.length > 0 ? { kind: 'chords', rows } : undefined;
}
