import {
  projectionOf,
  pinRadiusOf,
  toScreen,
  type Projection,
  type GlobeView,
  type ScreenPoint,
  type Size,
} from './projection';
import { arcPath, arrowPath, circlePaths, dotsPath } from './paths';
import type { Layer, LineStyle, Marker, Scene } from './scene';

export type DrawnLayer = { readonly style: LineStyle; readonly near: string; readonly far: string };

export type Box = {
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
};

export type PlacedMarker = ScreenPoint & {
  readonly marker: Marker;
  /** Its place in the scene. Keeping that order spares the view from reshuffling on every frame. */
  readonly order: number;
  readonly radius: number;
  readonly isBehind: boolean;
  /** The room that its label takes, or null where a nearer label has that room. */
  readonly labelBox: Box | null;
};

export type DrawnScene = {
  readonly layers: readonly DrawnLayer[];
  readonly markers: readonly PlacedMarker[];
};

export const CAPTION_HEIGHT = 18;
export const CAPTION_CHARACTER_WIDTH = 8;
/** A pin exactly on the rim counts as visible. */
const RIM = -1e-6;
const TAP_REACH = 32;

export function drawLayer(projection: Projection, layer: Layer, pinRadius: number): DrawnLayer {
  let near = '';
  let far = '';
  for (const normal of layer.circles ?? []) {
    const halves = circlePaths(projection, normal);
    near += halves[0];
    far += halves[1];
  }
  for (const [from, to] of layer.arcs ?? []) near += arcPath(projection, from, to);
  for (const { point, move } of layer.arrows ?? []) near += arrowPath(projection, point, move, pinRadius);
  return { style: layer.style, near: near + dotsPath(projection, layer.dots ?? []), far };
}

const overlaps = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

function boxOf({ x, y }: ScreenPoint, radius: number, caption = ''): Box {
  const reach = Math.max(radius, (caption.length * CAPTION_CHARACTER_WIDTH) / 2);
  return {
    left: x - reach,
    right: x + reach,
    top: y - radius,
    bottom: y + radius + (caption ? CAPTION_HEIGHT : 0),
  };
}

const claimOf = (marker: Marker, depth: number): number =>
  depth + (marker.isEmphasised ? 8 : 0) + { pin: 2, ghost: 1, line: 0 }[marker.look];

function placeMarkers(projection: Projection, markers: readonly Marker[], pinRadius: number): PlacedMarker[] {
  const taken: Box[] = [];
  return markers
    .map((marker, order) => ({ marker, order, inView: projection.toView(marker.point) }))
    .filter(({ marker, inView }) => inView[2] > RIM || marker.isEmphasised)
    .sort((a, b) => claimOf(b.marker, b.inView[2]) - claimOf(a.marker, a.inView[2]))
    .map(({ marker, order, inView }) => {
      const position = toScreen(projection, inView);
      const radius = marker.look === 'line' || marker.text === '' ? pinRadius * 0.65 : pinRadius;
      const box = boxOf(position, radius, marker.caption);
      const isFree = !taken.some((other) => overlaps(box, other));
      if (isFree) taken.push(box);
      return {
        ...position,
        marker,
        order,
        radius,
        isBehind: inView[2] <= RIM,
        labelBox: isFree ? box : null,
      };
    })
    .sort((a, b) => a.order - b.order);
}

export function drawScene(scene: Scene, view: GlobeView, size: Size): DrawnScene {
  const projection = projectionOf(view, size);
  const pinRadius = pinRadiusOf(size);
  return {
    layers: scene.layers.map((layer) => drawLayer(projection, layer, pinRadius)),
    markers: placeMarkers(projection, scene.markers, pinRadius),
  };
}

/** The label of the nearest drawn pin within a finger's reach. */
export function pinAt(drawn: DrawnScene, tap: ScreenPoint): string | null {
  const distanceOf = (placed: ScreenPoint): number => Math.hypot(placed.x - tap.x, placed.y - tap.y);
  const [nearest] = drawn.markers
    .filter((placed) => placed.marker.look !== 'line' && distanceOf(placed) <= TAP_REACH)
    .sort((a, b) => distanceOf(a) - distanceOf(b));
  return nearest?.marker.label ?? null;
}
