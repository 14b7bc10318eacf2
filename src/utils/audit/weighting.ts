import { memoize, sum } from '../collections';
import type { Division } from '../divisions/table';
import { causeModelOf, rowsTouchedBy, type Effect } from './causes';
import { invert, sweep, type Matrix } from './matrix';

/** In mm²: 0.3 mm of scatter in each pin; as much in each reading, plus its rounding to 0.5 mm. */
const PIN_VARIANCE = 0.3 ** 2;
const READING_VARIANCE = 0.3 ** 2 + 0.5 ** 2 / 12;

/** The parts of a weighted least-squares fit that depend only on which rows are measured. */
export type Weighting = {
  /** The inverse covariance of the rows, with zeros for a missing one. */
  readonly weights: Matrix;
  /** For each cause, the columns that hold its effects. */
  readonly columnsOf: readonly (readonly number[])[];
  /** The inner product of a vector over the rows with every column. */
  readonly project: (vector: readonly number[]) => number[];
  /** The weighted inner product of two columns. */
  readonly overlap: (a: number, b: number) => number;
  readonly overlapsWith: (column: number) => readonly number[];
};

type Column = { readonly effect: Effect; readonly rows: readonly number[] };

const fullWeightsOf = memoize((division: Division): Matrix => {
  const { scatter } = causeModelOf(division);
  const rows = division.rows;
  const covariance = rows.map((_, a) =>
    rows.map(
      (__, b) =>
        PIN_VARIANCE * sum(scatter.map((effect) => effect[a] * effect[b])) + (a === b ? READING_VARIANCE : 0),
    ),
  );
  return invert(covariance);
});

const layoutOf = memoize((division: Division) => {
  const columns: Column[] = [];
  const columnsOf = causeModelOf(division).causes.map(({ effects }) =>
    effects.map((effect) => columns.push({ effect, rows: rowsTouchedBy(effect) }) - 1),
  );
  return { columns, columnsOf };
});

/** Most columns touch only a few rows, so the sum skips the rest. */
function along({ effect, rows }: Column, vector: readonly number[]): number {
  let total = 0;
  for (let at = 0; at < rows.length; at++) total += effect[rows[at]] * vector[rows[at]];
  return total;
}

function weigh(division: Division, missingRows: readonly number[]): Weighting {
  const { columns, columnsOf } = layoutOf(division);
  const weights = sweep(fullWeightsOf(division), missingRows);
  for (const missing of missingRows) {
    weights[missing].fill(0);
    for (const row of weights) row[missing] = 0;
  }
  const weighted = columns.map((column) => weights.map((row) => along(column, row)));
  const project = (vector: readonly number[]): number[] => columns.map((column) => along(column, vector));
  return {
    weights,
    columnsOf,
    project,
    overlap: (a, b) => along(columns[a], weighted[b]),
    overlapsWith: memoize((column: number) => project(weighted[column])),
  };
}

const fullWeightingOf = memoize((division: Division) => weigh(division, []));

export const weightingOf = (division: Division, missingRows: readonly number[]): Weighting =>
  missingRows.length === 0 ? fullWeightingOf(division) : weigh(division, missingRows);
