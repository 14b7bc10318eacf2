import { memoize, range, sum } from '../../collections';
import type { AuditRow, Waypoint } from '../../divisions/definition';
import { angleBetween, tangentToward, TURN, type Vector } from '../../geometry/vector';

// A ball that is not quite round has the radius R·(1 + uᵀAu) in the direction u. A is symmetric, and has no trace
// because size is an unknown of its own. That leaves five terms, each here as the form aᵀAb of a matrix of norm 1.

type Form = (a: Vector, b: Vector) => number;

const slant =
  (i: number, j: number): Form =>
  (a, b) =>
    (a[i] * b[j] + a[j] * b[i]) / Math.SQRT2;

const FORMS: readonly Form[] = [
  (a, b) => (a[0] * b[0] - a[1] * b[1]) / Math.SQRT2,
  (a, b) => (2 * a[2] * b[2] - a[0] * b[0] - a[1] * b[1]) / Math.sqrt(6),
  slant(0, 1),
  slant(0, 2),
  slant(1, 2),
];

export const SHAPE_TERMS = FORMS.length;

/** The integral of uᵀAu along the arc, which is its extra length to first order. */
function bulgeAlong(form: Form, from: Vector, to: Vector): number {
  const angle = angleBetween(from, to);
  const heading = tangentToward(from, to);
  const [here, ahead] = [form(from, from), form(heading, heading)];
  return (
    ((here + ahead) * angle) / 2 +
    ((here - ahead) * Math.sin(2 * angle)) / 4 +
    form(from, heading) * Math.sin(angle) ** 2
  );
}

/** How much a path grows for one term of shape. A term is counted in millimetres, as its share of A times C. */
export const shapeEffectAlong = (path: readonly Waypoint[], term: number): number =>
  sum(range(path.length - 1).map((at) => bulgeAlong(FORMS[term], path[at].point, path[at + 1].point))) / TURN;

export const shapeEffectsOn = memoize(({ path }: AuditRow): number[] =>
  range(SHAPE_TERMS).map((term) => shapeEffectAlong(path, term)),
);

export const bulgeOf = (row: AuditRow, shapeMm: readonly number[]): number =>
  sum(shapeEffectsOn(row).map((effect, term) => effect * shapeMm[term]));

/** Girths differ by half the range of A's eigenvalues, which is 1.22 to 1.41 times its norm. */
const SPREAD_PER_NORM = 0.66;

/** The longest way round the ball less the shortest, in whatever direction they lie. */
export const widestSpreadOf = (shapeMm: readonly number[]): number =>
  SPREAD_PER_NORM * Math.hypot(...shapeMm);
