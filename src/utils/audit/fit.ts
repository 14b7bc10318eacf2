import { sum } from '../collections';
import { innerProduct, invert } from './matrix';
import type { Weighting } from './weighting';

/** The χ² that a first, second and third cause must explain. Each further one is less likely. */
const CAUSE_COSTS = [14, 20, 26];
/** Fits whose costs differ by less than this are equally good. */
const TIE = 2;
/** How many of the best fits with one cause, then with two, are tried with one cause more. */
const BEAM = [5, 2];
/** Lets a direction that no measured row sees come out as 0 mm. */
const RIDGE = 1e-6;

/** Causes by index, each with its least-squares amounts in mm. */
export type Fit = { readonly chiSquare: number; readonly amounts: ReadonlyMap<number, readonly number[]> };

/** A fit in Gram–Schmidt form, from which the gain of one more cause costs a few multiplications. */
type Base = {
  readonly causes: readonly number[];
  readonly chiSquare: number;
  /** Each column's inner product with what is still unexplained. */
  readonly scores: readonly number[];
  /** Each column's component along each orthonormal direction already used. */
  readonly basis: readonly (readonly number[])[];
};

type Candidate = { readonly base: Base; readonly causes: readonly number[]; readonly chiSquare: number };

const costOf = ({ chiSquare, causes }: Candidate): number =>
  chiSquare + sum(CAUSE_COSTS.slice(0, causes.length));

function freeOverlap(weighting: Weighting, { basis }: Base, a: number, b: number): number {
  let overlap = weighting.overlap(a, b) + (a === b ? RIDGE : 0);
  for (let used = 0; used < basis.length; used++) overlap -= basis[used][a] * basis[used][b];
  return overlap;
}

/** The fall in χ² from adding a cause of one or two columns. */
function gainOf(weighting: Weighting, base: Base, columns: readonly number[]): number {
  const first = columns[0];
  const firstNorm = freeOverlap(weighting, base, first, first);
  const gain = base.scores[first] ** 2 / firstNorm;
  if (columns.length === 1) return gain;
  const second = columns[1];
  const shared = freeOverlap(weighting, base, first, second);
  const score = base.scores[second] - (shared / firstNorm) * base.scores[first];
  return gain + score ** 2 / (freeOverlap(weighting, base, second, second) - shared ** 2 / firstNorm);
}

function toBase(weighting: Weighting, { base, causes, chiSquare }: Candidate): Base {
  const scores = [...base.scores];
  const basis = [...base.basis];
  for (const column of weighting.columnsOf[causes[causes.length - 1]]) {
    const direction = [...weighting.overlapsWith(column)];
    for (const used of basis) {
      for (let at = 0; at < direction.length; at++) direction[at] -= used[column] * used[at];
    }
    const length = Math.sqrt(direction[column] + RIDGE);
    const explained = scores[column] / length;
    for (let at = 0; at < direction.length; at++) {
      direction[at] /= length;
      scores[at] -= explained * direction[at];
    }
    basis.push(direction);
  }
  return { causes, chiSquare, scores, basis };
}

/** Every set of one cause more that is worth its cost, once each, cheapest first. */
function extend(weighting: Weighting, bases: readonly Base[], suspects: readonly number[]): Candidate[] {
  const found = new Map<string, Candidate>();
  for (const base of bases) {
    for (const cause of suspects) {
      if (base.causes.includes(cause)) continue;
      const gain = gainOf(weighting, base, weighting.columnsOf[cause]);
      if (gain <= CAUSE_COSTS[base.causes.length]) continue;
      const causes = [...base.causes, cause];
      found.set([...causes].sort().join(), { base, causes, chiSquare: base.chiSquare - gain });
    }
  }
  return [...found.values()].sort((a, b) => a.chiSquare - b.chiSquare);
}

function solve(weighting: Weighting, scores: readonly number[], { causes, chiSquare }: Candidate): Fit {
  const columns = causes.flatMap((cause) => weighting.columnsOf[cause]);
  const normal = columns.map((a) => columns.map((b) => weighting.overlap(a, b) + (a === b ? RIDGE : 0)));
  const ownScores = columns.map((column) => scores[column]);
  const solution = invert(normal).map((row) => innerProduct(row, ownScores));
  const amountsOf = (cause: number): number[] =>
    weighting.columnsOf[cause].map((column) => solution[columns.indexOf(column)]);
  return { chiSquare, amounts: new Map(causes.map((cause) => [cause, amountsOf(cause)])) };
}

/** The cheapest set of at most `maxCauses` suspects (and at most three), followed by every set that ties with it. */
export function bestFits(
  weighting: Weighting,
  deviations: readonly number[],
  suspects: readonly number[],
  maxCauses: number,
): Fit[] {
  const weighted = weighting.weights.map((row) => innerProduct(row, deviations));
  const scores = weighting.project(weighted);
  const empty: Base = { causes: [], chiSquare: innerProduct(weighted, deviations), scores, basis: [] };
  let latest = extend(weighting, [empty], suspects);
  const candidates: Candidate[] = [{ ...empty, base: empty }, ...latest];
  for (const width of BEAM.slice(0, maxCauses - 1)) {
    const bases = latest.slice(0, width).map((candidate) => toBase(weighting, candidate));
    latest = extend(weighting, bases, suspects);
    candidates.push(...latest);
  }
  const cheapest = Math.min(...candidates.map(costOf));
  return candidates
    .filter((candidate) => costOf(candidate) <= cheapest + TIE)
    .sort((a, b) => costOf(a) - costOf(b))
    .map((candidate) => solve(weighting, scores, candidate));
}
