import type { RowKind } from '../divisions/definition';
import type { Vector } from '../geometry/vector';

export type RowKey = { readonly row: RowKind; readonly index: number };

/** How far a pin should be from another once it is moved. */
export type Tape = { readonly from: string; readonly lengthMm: number };

/** How to find a pin's place with a tape. */
export type Target =
  | { readonly by: 'two-pins'; readonly tapes: readonly [Tape, Tape] }
  /** The pin slides along its line or along the obi, so one length is enough. S is set by its routes from N. */
  | { readonly by: 'line' | 'obi' | 'routes'; readonly tapes: readonly [Tape] };

export type Move = {
  readonly pin: string;
  /** The correction, a tangent vector at the pin's ideal place. */
  readonly moveMm: Vector;
  readonly target: Target;
};

/** What may be wrong, where the readings cannot yet tell. */
export type Suspicion =
  | { readonly kind: 'pin'; readonly pin: string }
  | { readonly kind: 'reading' | 'circumference' | 'roundness' | 'tape-zero' | 'chords' }
  | { readonly kind: 'ring' | 'obi-height' | 'drift' };

/**
 * Why a flagged row is to be read again: it is far out of scale, it fits nothing around it, no pin is worth
 * moving for it, or its pins are gone.
 */
export type Rereading = 'scale' | 'stray' | 'borderline' | 'earlier';

export type PinFinding = Move & {
  readonly kind: 'pin';
  /** Only for S: whether the pins that were set from it share its error. */
  readonly followers?: 'followed' | 'stayed' | 'unchecked';
  /** S first and then its followers, when they have to move too. */
  readonly moves?: readonly Move[];
};

export type Finding =
  | PinFinding
  /** A ring of pins is at the wrong distance from its pole, and has to go `awayMm` farther from it on average. */
  | { readonly kind: 'ring'; readonly moves: readonly Move[]; readonly awayMm: number }
  /** Small errors add up along the obi. */
  | { readonly kind: 'drift'; readonly moves: readonly Move[] }
  | ({ readonly kind: 'reading'; readonly reason: Rereading } & RowKey)
  | { readonly kind: 'circumference'; readonly impliedMm: number }
  /** `girths` names the longest and shortest girth rows, unless the bulge lies between them. */
  | {
      readonly kind: 'roundness';
      readonly spreadMm: number;
      readonly girths: { readonly longest: number; readonly shortest: number } | null;
    }
  /** The rows of these kinds were read straight across. */
  | { readonly kind: 'chords'; readonly rows: readonly RowKind[] }
  /** Every reading is `offsetMm` too long, whatever its length. */
  | { readonly kind: 'tape-zero'; readonly offsetMm: number }
  /** The blank rows in `measure` would tell. */
  | {
      readonly kind: 'ambiguous';
      readonly suspects: readonly Suspicion[];
      readonly measure: readonly RowKey[];
    }
  /** The readings disagree with each other by more than a steady tape would. */
  | { readonly kind: 'unexplained' };

/** Empty for a finding that moves nothing. */
export function movesOf(finding: Finding): readonly Move[] {
  if (finding.kind === 'pin') return finding.moves ?? [finding];
  return 'moves' in finding ? finding.moves : [];
}
