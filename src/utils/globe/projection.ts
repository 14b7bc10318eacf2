import { angleBetween, cross, normalize, type Vector } from '../geometry/vector';
import { axesOf, turned, type Orientation } from './orientation';

export type Size = { readonly width: number; readonly height: number };
export type ScreenPoint = { readonly x: number; readonly y: number };
export type GlobeView = { readonly orientation: Orientation; readonly zoom: number };

export const MIN_ZOOM = 0.7;
export const MAX_ZOOM = 3;

/** An orthographic projection. Lengths are in px. */
export type Projection = {
  readonly centerX: number;
  readonly centerY: number;
  readonly radius: number;
  /** A point of the ball in the screen's frame, where z > 0 is the near side. */
  readonly toView: (point: Vector) => Vector;
};

/** Pin heads shrink on a small globe, but not below what their label needs. */
export const pinRadiusOf = ({ width, height }: Size): number => (Math.min(width, height) < 320 ? 12 : 16);

/** Leaves room for a pin head and its halo on the rim. */
export const ballRadiusOf = (size: Size, zoom: number): number =>
  Math.max(0, Math.min(size.width, size.height) / 2 - pinRadiusOf(size) * 1.4) * zoom;

export function projectionOf({ orientation, zoom }: GlobeView, size: Size): Projection {
  const [[a, b, c], [d, e, f], [g, h, i]] = axesOf(orientation);
  return {
    centerX: size.width / 2,
    centerY: size.height / 2,
    radius: ballRadiusOf(size, zoom),
    toView: (p) => [
      a * p[0] + b * p[1] + c * p[2],
      d * p[0] + e * p[1] + f * p[2],
      g * p[0] + h * p[1] + i * p[2],
    ],
  };
}

export const toScreen = (projection: Projection, inView: Vector): ScreenPoint => ({
  x: projection.centerX + projection.radius * inView[0],
  y: projection.centerY - projection.radius * inView[1],
});

/** Nearer the rim than this, a pixel of drag would spin the ball too far. */
const GRIP = 0.97;

function underFinger({ centerX, centerY, radius }: Projection, finger: ScreenPoint): Vector | null {
  const x = (finger.x - centerX) / radius;
  const y = (centerY - finger.y) / radius;
  return Math.hypot(x, y) < GRIP ? [x, y, Math.sqrt(1 - x * x - y * y)] : null;
}

/** Keeps the touched spot under the finger. Off the ball, the drag rolls it like a trackball. */
export function dragged(view: GlobeView, size: Size, from: ScreenPoint, to: ScreenPoint): GlobeView {
  const projection = projectionOf(view, size);
  const distance = Math.hypot(to.x - from.x, to.y - from.y);
  if (distance < 1e-6 || projection.radius < 1) return view;
  const [start, end] = [underFinger(projection, from), underFinger(projection, to)];
  const axis: Vector = start && end ? cross(start, end) : [to.y - from.y, to.x - from.x, 0];
  const angle = start && end ? angleBetween(start, end) : distance / projection.radius;
  return { ...view, orientation: turned(view.orientation, normalize(axis), angle) };
}
