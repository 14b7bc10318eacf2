import { fromSpherical, TURN, type Vector } from '../geometry/vector';

/** A unit quaternion that takes the ball's frame to the screen's: x right, y up, z toward the viewer. */
export type Orientation = readonly [w: number, x: number, y: number, z: number];

function unit([w, x, y, z]: Orientation): Orientation {
  const length = Math.hypot(w, x, y, z);
  return [w / length, x / length, y / length, z / length];
}

/** Turns the ball about a unit axis of the screen's frame. */
export function turned([w, x, y, z]: Orientation, axis: Vector, angle: number): Orientation {
  const c = Math.cos(angle / 2);
  const [i, j, k] = axis.map((part) => part * Math.sin(angle / 2));
  return unit([
    c * w - i * x - j * y - k * z,
    c * x + i * w + j * z - k * y,
    c * y - i * z + j * w + k * x,
    c * z + i * y - j * x + k * w,
  ]);
}

/** Looks straight at a point of the ball, with north up. */
export function facing([x, y, z]: Vector): Orientation {
  const spun = turned([1, 0, 0, 0], [0, 0, 1], -Math.atan2(y, x) - TURN / 4);
  return turned(spun, [1, 0, 0], -Math.atan2(Math.hypot(x, y), z));
}

/** From a little above the obi and beside line 1, so that no line is edge-on. */
export const HOME_POINT = fromSpherical(1.1, 0.42);
export const HOME = facing(HOME_POINT);

/** Part of the shorter way from one orientation to another. */
export function blend(from: Orientation, to: Orientation, share: number): Orientation {
  const side = from.reduce((total, part, at) => total + part * to[at], 0) < 0 ? -1 : 1;
  const part = (at: number): number => from[at] * (1 - share) + side * to[at] * share;
  return unit([part(0), part(1), part(2), part(3)]);
}

/** The screen's three axes in the ball's frame. */
export const axesOf = ([w, x, y, z]: Orientation): readonly [Vector, Vector, Vector] => [
  [1 - 2 * (y * y + z * z), 2 * (x * y - w * z), 2 * (x * z + w * y)],
  [2 * (x * y + w * z), 1 - 2 * (x * x + z * z), 2 * (y * z - w * x)],
  [2 * (x * z - w * y), 2 * (y * z + w * x), 1 - 2 * (x * x + y * y)],
];
