import { range } from '../collections';
import type { Pin } from '../divisions/definition';
import { EPSILON } from '../geometry/precision';
import { cross, mix, normalize, TURN, type Vector } from '../geometry/vector';
import type { Orientation } from '../globe/orientation';
import { projectionOf, toScreen } from '../globe/projection';
import { label, polygon, REGULAR, type PathShape, type Point, type Shape } from './shapes';

export type BallView = {
  readonly orientation: Orientation;
  readonly lines: readonly (Pick<PathShape, 'weight' | 'dash'> & { readonly normals: readonly Vector[] })[];
  readonly pins: readonly Pin[];
  /** Tagged where the others leave room. */
  readonly minorPins?: readonly Pin[];
};

/** Short straight steps, so that a pin target stays the only curve in the file. They stray 0.04 mm at most. */
const STEPS_PER_HALF = 32;
/** Half the size of a pin's tag. */
export const TAG = { x: 2.5, y: 1.6, corner: 0.7 };
const TOWARD_VIEWER: Vector = [0, 0, 1];

const anglesTo = (steps: number): number[] => range(steps).map((step) => (step * TURN) / 2 / STEPS_PER_HALF);

/** The near half of a great circle, in the view's frame. A face-on circle is the rim, which is drawn anyway. */
function nearHalf(normal: Vector): Vector[] {
  if (Math.abs(normal[2]) > 1 - EPSILON) return [];
  const onRim = normalize(cross(TOWARD_VIEWER, normal));
  const nearest = cross(normal, onRim);
  return anglesTo(STEPS_PER_HALF + 1).map((angle) => mix(onRim, Math.cos(angle), nearest, Math.sin(angle)));
}

function tag(text: string, [x, y]: Point): Shape[] {
  const end = (side: number): Point[] => [
    [x + side * (TAG.x - TAG.corner), y - side * TAG.y],
    [x + side * TAG.x, y - side * (TAG.y - TAG.corner)],
    [x + side * TAG.x, y + side * (TAG.y - TAG.corner)],
    [x + side * (TAG.x - TAG.corner), y + side * TAG.y],
  ];
  return [
    { ...polygon([...end(1), ...end(-1)], REGULAR), isOpaque: true },
    label(text, [x, y + 0.75], { size: 2.1, width: 2 * TAG.x - 0.8, anchor: 'middle', isBold: true }),
  ];
}

/** The near side of the ball about the origin, as the globe projects it. */
export function drawBall({ orientation, lines, pins, minorPins = [] }: BallView, radius: number): Shape[] {
  const globe = projectionOf({ orientation, zoom: 1 }, { width: 0, height: 0 });
  const projection = { ...globe, centerX: 0, centerY: 0, radius };
  const onPaper = (inView: Vector): Point => {
    const { x, y } = toScreen(projection, inView);
    return [x, y];
  };
  const rim = anglesTo(2 * STEPS_PER_HALF).map((angle) => onPaper([Math.cos(angle), Math.sin(angle), 0]));
  const threads = lines.flatMap(({ normals, weight, dash }) =>
    normals
      .map((normal) => nearHalf(globe.toView(normal)).map(onPaper))
      .filter((points) => points.length > 0)
      .map((points): Shape => ({ kind: 'path', points, weight, dash })),
  );

  // Toward the rim the pins crowd, and the nearer one keeps its tag.
  const nearFirst = (group: readonly Pin[]) =>
    group
      .map((pin) => ({ text: pin.label, inView: globe.toView(pin.point) }))
      .filter(({ inView }) => inView[2] > -EPSILON)
      .sort((a, b) => b.inView[2] - a.inView[2]);
  const tagged: { text: string; at: Point }[] = [];
  for (const { text, inView } of [pins, minorPins].flatMap(nearFirst)) {
    const [x, y] = onPaper(inView);
    const isClear = tagged.every(
      ({ at }) => Math.abs(at[0] - x) > 2 * TAG.x || Math.abs(at[1] - y) > 2 * TAG.y,
    );
    if (isClear) tagged.push({ text, at: [x, y] });
  }
  return [polygon(rim, REGULAR), ...threads, ...tagged.flatMap(({ text, at }) => tag(text, at))];
}
