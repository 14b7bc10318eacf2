import type { RowKind } from '../divisions/definition';
import type { Vector } from '../geometry/vector';

export type Finding =
  /** `moveMm` is the correction, a tangent vector in the ball's frame. */
  | { readonly kind: 'pin'; readonly pin: string; readonly moveMm: Vector }
  | { readonly kind: 'reading'; readonly row: RowKind; readonly index: number }
  | { readonly kind: 'circumference'; readonly impliedMm: number }
  /** Every reading is `offsetMm` too long, whatever its length. */
  | { readonly kind: 'tape-zero'; readonly offsetMm: number }
  /** Each of `pins` has to move `awayMm` farther from its pole. */
  | { readonly kind: 'ring'; readonly pins: readonly string[]; readonly awayMm: number }
  /** Small segment errors add up, and leave `pin` `pastMm` beyond its place, counting from E1. */
  | { readonly kind: 'drift'; readonly pin: string; readonly pastMm: number }
  /** Each option explains the readings as well as the others. */
  | { readonly kind: 'ambiguous'; readonly options: readonly (readonly Finding[])[] }
  | { readonly kind: 'unexplained' };

/** `moveMm` is the correction, a tangent vector at the pin's ideal place. */
export type Move = { readonly pin: string; readonly moveMm: Vector };

/** Empty for a finding that moves nothing. */
export const movesOf = (finding: Finding): readonly Move[] =>
  finding.kind === 'pin' ? [{ pin: finding.pin, moveMm: finding.moveMm }] : [];
