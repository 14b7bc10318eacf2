import { memoize } from '../../collections';
import type { Pin } from '../../divisions/definition';
import { EPSILON } from '../../geometry/precision';
import { anyPerpendicular, cross, magnitude, mix, type Vector } from '../../geometry/vector';

/** East and north at a pin's ideal place. At a pole they are any two directions at right angles. */
export const axesOf = memoize(({ point }: Pin): readonly [east: Vector, north: Vector] => {
  const east = anyPerpendicular(point);
  return [east, cross(point, east)];
});

/** Where a walk along the unit sphere ends. `step` is a tangent at `start`, in radians. */
export function walk(start: Vector, step: Vector): Vector {
  const angle = magnitude(step);
  return angle < EPSILON ? start : mix(start, Math.cos(angle), step, Math.sin(angle) / angle);
}
