import type { Pin } from '../divisions/definition';
import type { Vector } from '../geometry/vector';

export type LineStyle =
  | 'guide'
  | 'kept'
  | 'added'
  | 'temporary'
  | 'keptEdge'
  | 'addedEdge'
  | 'highlight'
  | 'wrap'
  | 'unmeasured'
  | 'pass'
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
  /** A pin that is set, a ghost of one to come, or the number of a line. */
  readonly look: 'pin' | 'ghost' | 'line';
  readonly text: string;
  readonly caption?: string;
  /** It has first claim on space, and stays marked when it is behind the ball. */
  readonly isEmphasised: boolean;
};

/** What a globe shows, in the ball's own frame. Layers run from bottom to top. */
export type Scene = { readonly layers: readonly Layer[]; readonly markers: readonly Marker[] };

export const pinMarker = (pin: Pin, emphasised: readonly Pin[]): Marker => ({
  ...pin,
  look: 'pin',
  text: pin.label,
  isEmphasised: emphasised.includes(pin),
});
