import { EPSILON } from './precision';

export type Vector = readonly [x: number, y: number, z: number];

export const NORTH: Vector = [0, 0, 1];
export const TURN = 2 * Math.PI;

export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const scale = (a: Vector, factor: number): Vector => [a[0] * factor, a[1] * factor, a[2] * factor];

/** a·weightA + b·weightB */
export const mix = (a: Vector, weightA: number, b: Vector, weightB: number): Vector => [
  a[0] * weightA + b[0] * weightB,
  a[1] * weightA + b[1] * weightB,
  a[2] * weightA + b[2] * weightB,
];

export const magnitude = (a: Vector): number => Math.sqrt(dot(a, a));

export const normalize = (a: Vector): Vector => scale(a, 1 / magnitude(a));

export const antipode = (a: Vector): Vector => scale(a, -1);

export const midpoint = (a: Vector, b: Vector): Vector => normalize(mix(a, 1, b, 1));

/** In radians. Unlike acos, atan2 stays accurate near 0 and π. */
export const angleBetween = (a: Vector, b: Vector): number => Math.atan2(magnitude(cross(a, b)), dot(a, b));

/** The direction in which the great circle to `to` leaves `from`. */
export const tangentToward = (from: Vector, to: Vector): Vector =>
  normalize(mix(to, 1, from, -dot(from, to)));

export const isPerpendicular = (a: Vector, b: Vector): boolean => Math.abs(dot(a, b)) < EPSILON;

export const isSamePoint = (a: Vector, b: Vector): boolean => dot(a, b) > 1 - EPSILON;

export const isSameAxis = (a: Vector, b: Vector): boolean => Math.abs(dot(a, b)) > 1 - EPSILON;

/** A unit vector from its angle below the north pole and its angle east of line 1. */
export const fromSpherical = (polar: number, azimuth: number): Vector => [
  Math.sin(polar) * Math.cos(azimuth),
  Math.sin(polar) * Math.sin(azimuth),
  Math.cos(polar),
];

/** Some unit vector at right angles to the unit vector `a`. */
export const anyPerpendicular = (a: Vector): Vector =>
  normalize(cross(Math.abs(a[2]) > 0.9 ? [1, 0, 0] : NORTH, a));

/** The pole that a point is measured from. A point on the obi is measured from N. */
export const poleOf = (point: Vector): Vector => (point[2] < -EPSILON ? antipode(NORTH) : NORTH);
