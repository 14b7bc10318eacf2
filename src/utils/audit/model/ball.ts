import { memoize, range } from '../../collections';
import type { Pin, Waypoint } from '../../divisions/definition';
import { isPin } from '../../divisions/rows';
import type { Division } from '../../divisions/table';
import { EPSILON } from '../../geometry/precision';
import { dot, mix, TURN, type Vector } from '../../geometry/vector';
import type { Evidence } from '../evidence';
import { axesOf, walk } from './place';
import { SHAPE_TERMS, shapeEffectsOn } from './shape';
import { addSparse, scaled, sparseOf, zeros, type Sparse } from './sparse';

/** How a real ball differs from the plan, in millimetres: its size, its shape, and each pin's way east and north. */
export type Ball = readonly number[];

export const SIZE = 0;
export const SHAPE: readonly number[] = range(SHAPE_TERMS).map((term) => 1 + term);
const FIRST_PIN = 1 + SHAPE_TERMS;

/** Small enough to give a derivative, in radians. */
const NUDGE = 1e-6;

const auditedPins = memoize(({ centers, obiPins }: Division): Pin[] => [
  ...new Set([...centers, ...obiPins]),
]);

/** Where a pin's offset east stands in a `Ball`. Its offset north comes next. */
export const slotOf = (pin: Pin, division: Division): number =>
  FIRST_PIN + 2 * auditedPins(division).indexOf(pin);

export const perfectBall = (division: Division): number[] =>
  zeros(FIRST_PIN + 2 * auditedPins(division).length);

export const shapeOf = (ball: Ball): number[] => SHAPE.map((slot) => ball[slot]);

/** Absurd readings must not shrink the ball to nothing. */
const radiusOf = (ball: Ball, { circumferenceMm }: Evidence): number =>
  Math.max(circumferenceMm + ball[SIZE], circumferenceMm / 10) / TURN;

export function offsetOf(pin: Pin, ball: Ball, division: Division): Vector {
  const [east, north] = axesOf(pin);
  const slot = slotOf(pin, division);
  return mix(east, ball[slot], north, ball[slot + 1]);
}

type Placed = { readonly slot: number; readonly point: Vector; readonly axes: readonly Vector[] };

/** Where the pin stands, and which way each of its two offsets carries it from there. */
function placed(pin: Pin, ball: Ball, evidence: Evidence): Placed {
  const slot = slotOf(pin, evidence.division);
  if (ball[slot] === 0 && ball[slot + 1] === 0) return { slot, point: pin.point, axes: axesOf(pin) };
  const offset = offsetOf(pin, ball, evidence.division);
  const pointAfter = (axis: Vector, nudge: number): Vector =>
    walk(pin.point, mix(offset, 1 / radiusOf(ball, evidence), axis, nudge));
  const point = pointAfter(offset, 0);
  return {
    slot,
    point,
    axes: axesOf(pin).map((axis) => mix(pointAfter(axis, NUDGE), 1 / NUDGE, point, -1 / NUDGE)),
  };
}

/** The rows of a ball, and their slopes there. */
export type Survey = {
  /** What each filled row would show if it were read without error. */
  readonly deviationsMm: readonly number[];
  /** For each unknown of a `Ball`, how much the filled rows grow with it. */
  readonly slopes: readonly Sparse[];
};

export function surveyOf(ball: Ball, evidence: Evidence): Survey {
  const { observations, pinsOnBall } = evidence;
  const radiusMm = radiusOf(ball, evidence);
  const places = new Map(pinsOnBall.map((pin) => [pin, placed(pin, ball, evidence)]));
  const pointOf = (stop: Waypoint): Vector => (places.get(stop as Pin) ?? stop).point;
  const slopes = ball.map(() => ({ at: [] as number[], by: [] as number[] }));
  const record = (slot: number, at: number, slope: number): void => {
    if (Math.abs(slope) < EPSILON) return;
    slopes[slot].at.push(at);
    slopes[slot].by.push(slope);
  };

  const deviationsMm = observations.map(({ row, expectedMm }, at) => {
    let lengthMm = 0;
    for (let leg = 1; leg < row.path.length; leg++) {
      const ends = [row.path[leg - 1], row.path[leg]];
      const angle = Math.acos(Math.max(-1, Math.min(1, dot(pointOf(ends[0]), pointOf(ends[1])))));
      lengthMm += radiusMm * angle;
      // A pin that moves toward the other end of a leg shortens it by as much.
      const sine = Math.max(Math.sin(angle), NUDGE);
      ends.forEach((end, side) => {
        if (!isPin(end)) return;
        const { slot, axes } = places.get(end) as Placed;
        record(slot, at, -dot(axes[0], pointOf(ends[1 - side])) / sine);
        record(slot + 1, at, -dot(axes[1], pointOf(ends[1 - side])) / sine);
      });
    }
    record(SIZE, at, row.share[0] / row.share[1]);
    shapeEffectsOn(row).forEach((effect, term) => {
      record(SHAPE[term], at, effect);
      lengthMm += effect * ball[SHAPE[term]];
    });
    return lengthMm - expectedMm;
  });
  return { deviationsMm, slopes };
}

/** How the rows change when the ball changes by `shift`. */
export function effectOf(shift: Sparse, { slopes, deviationsMm }: Survey): Sparse {
  if (shift.at.length === 1) return scaled(slopes[shift.at[0]], shift.by[0]);
  const effect = zeros(deviationsMm.length);
  shift.at.forEach((slot, k) => addSparse(effect, slopes[slot], shift.by[k]));
  return sparseOf(effect);
}
