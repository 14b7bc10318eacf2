import type { AuditRow, Pin, RowKind } from '../../divisions/definition';
import type { Sparse } from './sparse';

/**
 * One way in which things can be off, at its typical size (one standard deviation). Either the ball differs, by a
 * `shift` of its unknowns, or only the readings do, by an `error` in the filled rows.
 */
export type Term = { readonly shift: Sparse } | { readonly error: Sparse };

type Subject =
  | { readonly kind: 'pin'; readonly pin: Pin }
  /** S is off, and so is all that was measured from it. */
  | { readonly kind: 'carried'; readonly pin: Pin }
  | { readonly kind: 'ring' | 'drift'; readonly pins: readonly Pin[] }
  | { readonly kind: 'reading'; readonly row: AuditRow }
  | { readonly kind: 'chords'; readonly rows: readonly RowKind[] }
  /** An `obi-height` is a ring that no row measures: it shows only in that the segments add up short. */
  | { readonly kind: 'circumference' | 'roundness' | 'tape-zero' | 'obi-height' };

/** A slip that a maker may have made. */
export type Cause = Subject & {
  readonly terms: readonly Term[];
  /** How unlikely the slip is, as −2 ln of its odds. It is suspected only if it improves the fit by more. */
  readonly charge: number;
  /** For a cause of one term: the amounts that make sense. */
  readonly within?: readonly [min: number, max: number];
};

export const slotTerm = (slot: number, sizeMm: number): Term => ({ shift: { at: [slot], by: [sizeMm] } });
