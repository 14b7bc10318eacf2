import { maxBy, range } from '../collections';
import { TURN, type Vector } from '../geometry/vector';
import type { Millimetres } from '../length/decimal';
import { toScreen, type Projection, type ScreenPoint, type Size } from './projection';
import type { Marker, Tag } from './scene';

// Where pin heads and tags stand on screen, so that no label covers another.

type Box = ScreenPoint & Size;

/** The room that a piece of text takes. */
export type Plate = Size & { readonly fontSize: number };

export type PlacedMarker = ScreenPoint &
  Plate & {
    readonly marker: Marker;
    readonly isBehind: boolean;
    /** False where a label with a better claim has its room. */
    readonly hasLabel: boolean;
  };

export type WrittenTag = { readonly point: Vector; readonly text: string; readonly look: Tag['look'] };
export type PlacedTag = ScreenPoint & Plate & WrittenTag & { readonly order: number };

/** A pin exactly on the rim counts as visible. */
const RIM = -1e-6;
const TAP_REACH = 32;
const MINOR_RADIUS = 12;
/** The size of a pin that has no room for its label. */
export const BARE_SIZE = 9;
/** How far the frame of a selected pin reaches beyond its head. */
export const FRAME = 7;
/** Of the font's size, at which figures and capitals fit with a little to spare. */
const CHARACTER_WIDTH = 0.64;

const SMALLEST_FONT = 12;
/** Captions repeat one length, so those toward the rim are only clutter. */
const CAPTION_DEPTH = 0.45;

/** The length in hand must be shown, so among crowded pins it tries rings of spots, from 12 to 96 px away. */
const SPOTS_AROUND = range(8).flatMap((ring) =>
  range(16).map((step) => [Math.cos, Math.sin].map((along) => 12 * (ring + 1) * along((step * TURN) / 16))),
);

const plateOf = (text: string, height: number, fontSize: number): Plate => ({
  width: Math.max(height, text.length * fontSize * CHARACTER_WIDTH + 8),
  height,
  fontSize,
});

const overlaps = (a: Box, b: Box): boolean =>
  2 * Math.abs(a.x - b.x) < a.width + b.width && 2 * Math.abs(a.y - b.y) < a.height + b.height;

export const writeTags = (tags: readonly Tag[], write: (lengthMm: Millimetres) => string): WrittenTag[] =>
  tags.map((tag) => ({
    point: tag.point,
    look: tag.look,
    text: tag.look === 'line' ? `${tag.line}` : write(tag.lengthMm),
  }));

const claimOf = ({ selection, isHighlighted, isGhost, isMinor }: Marker, depth: number): number =>
  depth + (selection ? 16 : 0) + (isHighlighted ? 8 : 0) + (isGhost || isMinor ? 0 : 0.5);

/** In the scene's order, which spares the view from reshuffling on every frame. */
export function placeMarkers(
  projection: Projection,
  markers: readonly Marker[],
  pinRadius: number,
): PlacedMarker[] {
  const taken: Box[] = [];
  return markers
    .map((marker, order) => ({ marker, order, inView: projection.toView(marker.point) }))
    .filter(({ marker, inView }) => inView[2] > RIM || marker.showsThrough)
    .sort((a, b) => claimOf(b.marker, b.inView[2]) - claimOf(a.marker, a.inView[2]))
    .map(({ marker, order, inView }) => {
      const height = 2 * (marker.isMinor ? MINOR_RADIUS : pinRadius);
      const box = {
        ...toScreen(projection, inView),
        ...plateOf(marker.label, height, Math.max(SMALLEST_FONT, height * 0.44)),
      };
      const hasLabel = !taken.some((other) => overlaps(box, other));
      // A bare pin keeps its spot, or a label from further round would hide it and upset the count.
      taken.push(hasLabel ? box : { ...box, width: BARE_SIZE, height: BARE_SIZE });
      return { ...box, marker, order, isBehind: inView[2] <= RIM, hasLabel };
    })
    .sort((a, b) => a.order - b.order);
}

/** A length steps aside from the pins. A tag that finds no room is left out. */
export function placeTags(
  projection: Projection,
  tags: readonly WrittenTag[],
  markers: readonly PlacedMarker[],
  pinRadius: number,
): PlacedTag[] {
  const taken: Box[] = markers
    .filter(({ hasLabel }) => hasLabel)
    .map((placed) =>
      placed.marker.selection
        ? { ...placed, width: placed.width + 2 * FRAME, height: placed.height + 2 * FRAME }
        : placed,
    );
  const isInSight = ({ x, y, width, height }: Box): boolean =>
    Math.abs(x - projection.centerX) + width / 2 <= projection.centerX &&
    Math.abs(y - projection.centerY) + height / 2 <= projection.centerY;
  return tags.flatMap((tag, order) => {
    const inView = projection.toView(tag.point);
    if (inView[2] <= (tag.look === 'caption' ? CAPTION_DEPTH : 0)) return [];
    const { x, y } = toScreen(projection, inView);
    const fontSize = tag.look === 'tape' ? pinRadius + 2 : SMALLEST_FONT;
    const plate = plateOf(tag.text, fontSize * 1.6, fontSize);
    const [across, down] = [pinRadius + plate.width / 2 + 4, pinRadius + plate.height / 2 + 4];
    const asides = [
      [0, down],
      [0, -down],
      [across, 0],
      [-across, 0],
      [0, 1.5 * down],
      [0, -1.5 * down],
    ];
    const boxAt = ([right, below]: readonly number[]): Box => ({
      x: x + right,
      y: y + below,
      width: plate.width,
      height: plate.height,
    });
    const isFree = (spot: Box): boolean => isInSight(spot) && !taken.some((other) => overlaps(spot, other));
    const offsets = { line: [], caption: asides, tape: [...asides, ...SPOTS_AROUND] }[tag.look];
    const offset = [[0, 0], ...offsets].find((each) => isFree(boxAt(each)));
    if (!offset) return [];
    const box = boxAt(offset);
    taken.push(box);
    return { ...tag, ...plate, ...box, order };
  });
}

/** The label of the nearest drawn pin within a finger's reach. */
export function pinAt(markers: readonly PlacedMarker[], tap: ScreenPoint): string | null {
  const distanceOf = (placed: ScreenPoint): number => Math.hypot(placed.x - tap.x, placed.y - tap.y);
  const near = markers.filter((placed) => distanceOf(placed) <= TAP_REACH);
  return near.length > 0 ? maxBy(near, (placed) => -distanceOf(placed)).marker.label : null;
}
