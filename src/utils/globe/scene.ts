import type { DivisionDef, Pin, Waypoint } from '../divisions/definition';
import { middlesOf, oppositeOf } from '../divisions/pins';
import { isSameAxis, NORTH, type Vector } from '../geometry/vector';
import type { Millimetres } from '../length/decimal';

export type LineStyle =
  | 'guide'
  | 'kept'
  | 'obi'
  | 'added'
  | 'temporary'
  | 'keptEdge'
  | 'obiEdge'
  | 'addedEdge'
  | 'highlight'
  | 'spot'
  | 'tape'
  | 'slide'
  | 'wrap'
  | 'unmeasured'
  | 'pass'
  | 'longFail'
  | 'fail'
  | 'sixWay'
  | 'fourWay'
  | 'arrow';

export type Arc = readonly [Vector, Vector];

/** Everything of one style, which is drawn as one path. */
export type Layer = {
  readonly style: LineStyle;
  readonly circles?: readonly Vector[];
  readonly arcs?: readonly Arc[];
  readonly dots?: readonly Vector[];
  readonly arrows?: readonly { readonly point: Vector; readonly move: Vector }[];
};

export type Marker = Pin & {
  /** It is still to be set. */
  readonly isGhost: boolean;
  /** It is no center, so it is smaller and gives way. */
  readonly isMinor: boolean;
  /** It belongs to the wrap, step or row in hand. */
  readonly isHighlighted: boolean;
  readonly selection: 'chosen' | 'opposite' | null;
  /** It stays marked when it is behind the ball. */
  readonly showsThrough: boolean;
};

/** A figure written on the ball: the length in hand, a length under a pin, or the number of a line. */
export type Tag = { readonly point: Vector } & (
  | { readonly look: 'tape' | 'caption'; readonly lengthMm: Millimetres }
  | { readonly look: 'line'; readonly line: number }
);

/** What a globe shows, in the ball's own frame. Layers run from bottom to top. */
export type Scene = {
  readonly layers: readonly Layer[];
  readonly markers: readonly Marker[];
  readonly tags: readonly Tag[];
};

export type Emphasis = {
  readonly highlighted?: readonly Pin[];
  readonly ghosts?: readonly Pin[];
  readonly selected?: Pin | null;
};

/** A wrap's four pins. More than that, seen through the ball, would be taken for those in front. */
const MOST_SEEN_THROUGH = 4;

export function markersOf(
  pins: readonly Pin[],
  division: DivisionDef,
  { highlighted = [], ghosts = [], selected = null }: Emphasis,
): Marker[] {
  const opposite = selected && oppositeOf(selected, pins);
  const middles = middlesOf(division);
  return pins.map((pin) => {
    const isHighlighted = highlighted.includes(pin);
    const selection = pin === selected ? 'chosen' : pin === opposite ? 'opposite' : null;
    return {
      ...pin,
      isGhost: ghosts.includes(pin),
      isMinor: middles.includes(pin),
      isHighlighted,
      selection,
      showsThrough: selection !== null || (isHighlighted && highlighted.length <= MOST_SEEN_THROUGH),
    };
  });
}

export const arcsAlong = (path: readonly Waypoint[]): Arc[] =>
  path.slice(1).map((to, at) => [path[at].point, to.point]);

/** Which thread a circle is: the obi, another of the base, or an added wrap. */
export function threadOf(circle: Vector, { keptCircles }: DivisionDef): 'obi' | 'kept' | 'added' {
  if (isSameAxis(circle, NORTH)) return 'obi';
  return keptCircles.some((kept) => isSameAxis(kept, circle)) ? 'kept' : 'added';
}

/** From bottom to top. */
export const THREADS = ['added', 'kept', 'obi'] as const;

/** Threads that are on the ball, each in its own colour. */
export const threadLayers = (circles: readonly Vector[], division: DivisionDef): Layer[] =>
  THREADS.map((style) => ({
    style,
    circles: circles.filter((circle) => threadOf(circle, division) === style),
  }));
