import type { Vector } from '../geometry/vector';
import type { Share } from '../length/share';

export type PinColor = 'white' | 'black' | 'yellow' | 'blue' | 'orange' | 'purple' | 'teal' | 'pink' | 'grey';

export type Pin = { readonly label: string; readonly point: Vector; readonly color: PinColor };
export type PinPair = readonly [Pin, Pin];

/** A great circle of thread, with the four pins that it passes, in order. The obi names none. */
export type Wrap = { readonly normal: Vector; readonly route: readonly Pin[] };

/** In the order of work, which is the order of entry. */
export const ROW_KINDS = ['girth', 'pole', 'height', 'segment', 'edge'] as const;
export type RowKind = (typeof ROW_KINDS)[number];

/** A place that the tape passes: a pin, which may be misplaced, or a bare spot on the ball. */
export type Waypoint = Pin | { readonly point: Vector };

/** One length that the audit asks for. Stored readings name it by `kind` and `index`. */
export type AuditRow = {
  readonly kind: RowKind;
  readonly index: number;
  /** No two neighbours are more than a quarter turn apart. */
  readonly path: readonly Waypoint[];
  /** The pins on the path. Moving one of them outdates the reading. */
  readonly pins: readonly Pin[];
  /** Where the path crosses the obi, if its pins alone do not fix it: at one pin, or midway between two. */
  readonly over: readonly Pin[];
  readonly share: Share;
  readonly isRequired: boolean;
  /** How many tolerances the reading may be off. */
  readonly allowance: number;
  /** Whether it is measured on the base setup or between the finished centers. */
  readonly stage: 'base' | 'centers';
};

/** A mark on the pole gauge, besides the obi's. It sets the division's `nextPins`. */
export type GaugeMark = { readonly sets: 'middle' | 'center'; readonly share: Share };

/** A length that is laid on the ball. */
export type Tape = Pick<AuditRow, 'path' | 'share'>;

/** Chooses a step's sentences in the catalog. */
export type StepCode =
  | 'supplies'
  | 'round'
  | 'printStrip'
  | 'north'
  | 'south'
  | 'obi'
  | 'obiSpacing'
  | 'auditBase'
  | 'anchor'
  | 'wrapLines'
  | 'tackPoles'
  | 'wrapObi'
  | 'measureAgain'
  | 'tackCrossings'
  | 'moveUpper'
  | 'moveLower'
  | 'removeObi'
  | 'auditCenters'
  | 'pinMiddles'
  | 'wrapPoles'
  | 'wrapDiagonals'
  | 'wrapThrough'
  | 'countSpokes'
  | 'tackCenters'
  | 'closeCrossings'
  | 'removePins';

export type StepLink = { readonly tab: 'strip' } | { readonly tab: 'audit'; readonly section: RowKind };

/** One step of the checklist. The ball at any step follows from the steps up to it. */
export type Step = {
  /** Ticks are stored by it, so it never changes. */
  readonly key: string;
  readonly code: StepCode;
  /** The pins that it is about. */
  readonly pins: readonly Pin[];
  /** What the maker must know of each: how many of a colour, its colour, its place on the obi, or its old name. */
  readonly listing: 'tally' | 'colors' | 'positions' | 'slides' | null;
  readonly sets: readonly Pin[];
  /** In a step that also sets pins, each of these slides to become the one at its place in `sets`. */
  readonly removes: readonly Pin[];
  readonly wraps: readonly Wrap[];
  /** The crossings without a pin that it tacks. */
  readonly crossings: readonly Vector[];
  /** The first is the length that its sentences give. */
  readonly tapes: readonly Tape[];
  /** Other paths that the hand follows. */
  readonly traces: readonly AuditRow['path'][];
  /** Circles that have no thread yet, and help to find the place. */
  readonly guides: readonly Vector[];
  readonly opens: StepLink | null;
};

export type DivisionDef = {
  /** Chooses the sentences about this division in the catalog. */
  readonly wording: 'simple' | 'c8' | 'c10';
  readonly isCombination: boolean;
  readonly segments: number;
  readonly poles: PinPair;
  readonly obiPins: readonly Pin[];
  /** The pins of the finished ball. A C10's obi pins are not among them. */
  readonly centers: readonly Pin[];
  /** The pins to set once the base is wrapped: a C8's edge middles, a C10's ring centers. */
  readonly nextPins: readonly Pin[];
  /** Stored readings refer to edges and pairs by position, so their order is part of the data format. */
  readonly edges: readonly PinPair[];
  readonly oppositePairs: readonly PinPair[];
  /** The arc between neighbouring centers of a combination. */
  readonly edgeShare: Share | null;
  /** What makers use in place of an edge that is no simple fraction of C. */
  readonly rulesOfThumb: { readonly traditional: Share; readonly corrected: Share } | null;
  readonly keptCircles: readonly Vector[];
  /** Base circles that come off again: the obi of a C10. */
  readonly temporaryCircles: readonly Vector[];
  readonly addedWraps: readonly Wrap[];
  readonly gaugeMark: GaugeMark | null;
  readonly rows: readonly AuditRow[];
  readonly steps: readonly Step[];
};

/** What a division's steps are made from. */
export type Marking = Omit<DivisionDef, 'steps'>;
