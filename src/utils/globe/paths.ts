import { EPSILON } from '../geometry/precision';
import { toScreen, type Projection } from './projection';
import { angleBetween, mix, normalize, tangentToward, type Vector } from '../geometry/vector';

// SVG path data for lines on the ball. An orthographic projection is linear, so a Bézier that follows
// a circle in space still follows its ellipse on screen, even edge-on, where SVG's arc command fails.

/** 4/3·tan(θ/4) is the handle length for an arc of θ. A quarter circle is then off by 0.03% of its radius. */
const handleFor = (angle: number): number => (4 / 3) * Math.tan(angle / 4);
export const QUARTER = handleFor(Math.PI / 2);

/** Paths are in whole tenths of a pixel, because integers print several times faster than fractions. */
export const PATH_UNITS_PER_PX = 10;

const pathPoint = (x: number, y: number): string =>
  `${Math.round(x * PATH_UNITS_PER_PX)} ${Math.round(y * PATH_UNITS_PER_PX)}`;

function projected(projection: Projection, inView: Vector): string {
  const { x, y } = toScreen(projection, inView);
  return pathPoint(x, y);
}

/** The near and the far half of the great circle with this normal. */
export function circlePaths(projection: Projection, normal: Vector): readonly [near: string, far: string] {
  const { centerX, centerY, radius } = projection;
  const [x, y, z] = projection.toView(normal);
  const tilt = Math.sqrt(x * x + y * y);
  // A face-on circle is the rim itself, and any diameter will do.
  const [alongX, alongY] = tilt < EPSILON ? [radius, 0] : [(-y / tilt) * radius, (-x / tilt) * radius];
  const at = (along: number, across: number): string =>
    pathPoint(centerX + along * alongX + across * z * alongY, centerY + along * alongY - across * z * alongX);
  const start = at(1, 0);
  const end = at(-1, 0);
  const half = (side: number): string =>
    `M${start}C${at(1, side * QUARTER)} ${at(QUARTER, side)} ${at(0, side)}S${at(-1, side * QUARTER)} ${end}`;
  return tilt < EPSILON ? [half(1) + half(-1), ''] : [half(1), half(-1)];
}

/** The visible part of an arc of at most a quarter turn. */
export function arcPath(projection: Projection, from: Vector, to: Vector): string {
  const [a, b] = [projection.toView(from), projection.toView(to)];
  if (a[2] < -EPSILON && b[2] < -EPSILON) return '';
  const onRim = (): Vector => normalize(mix(a, Math.abs(b[2]), b, Math.abs(a[2])));
  const start = a[2] < -EPSILON ? onRim() : a;
  const end = b[2] < -EPSILON ? onRim() : b;
  const angle = angleBetween(start, end);
  if (angle < 1e-6) return '';
  const at = (point: Vector): string => projected(projection, point);
  const handle = (own: Vector, other: Vector): string =>
    at(mix(own, 1, tangentToward(own, other), handleFor(angle)));
  return `M${at(start)}C${handle(start, end)} ${handle(end, start)} ${at(end)}`;
}

/** A zero-length stroke at each visible point. With round caps they draw as dots, all in one path. */
export function dotsPath(projection: Projection, points: readonly Vector[]): string {
  let path = '';
  for (const point of points) {
    const inView = projection.toView(point);
    if (inView[2] <= 0) continue;
    path += `M${projected(projection, inView)}h1`;
  }
  return path;
}

/** A flat arrow that leaves a pin head in the direction of a move along the ball. */
export function arrowPath(projection: Projection, point: Vector, move: Vector, pinRadius: number): string {
  const inView = projection.toView(point);
  const { x, y } = toScreen(projection, inView);
  const [right, up] = projection.toView(move);
  const length = Math.hypot(right, up);
  if (inView[2] <= 0 || length < EPSILON) return '';
  const at = (ahead: number, aside: number): string =>
    pathPoint(
      x + ((ahead * right + aside * up) / length) * pinRadius,
      y - ((ahead * up - aside * right) / length) * pinRadius,
    );
  return `M${at(1.3, 0)}L${at(3, 0)}M${at(2.4, 0.5)}L${at(3, 0)}L${at(2.4, -0.5)}`;
}
