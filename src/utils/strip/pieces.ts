import type { Band } from './band';
import { boxOf } from './shapes';

export const TAB_MM = 10;
/** What a join's half diamonds and number take on each side of it. */
export const JOIN_REACH_MM = 3.5;
/** A pin any nearer would split the join. */
const LEAST_CLEARANCE_MM = 5;

/** A stretch of a band, in the band's own millimetres. All but the last carry a glue tab beyond `to`. */
export type Piece = { readonly from: number; readonly to: number; readonly hasTab: boolean };

type Span = readonly [from: number, to: number];

export const paperLength = ({ from, to, hasTab }: Piece): number => to - from + (hasTab ? TAB_MM : 0);

/** Where no join may fall, from the band's end back to its start. */
function keepOutOf({ marks }: Band): Span[] {
  const spans = marks.map(({ atMm, shapes }): Span => {
    const boxes = shapes.map(boxOf);
    return [
      Math.min(atMm - LEAST_CLEARANCE_MM, ...boxes.map((box) => box.left - JOIN_REACH_MM)),
      Math.max(atMm + LEAST_CLEARANCE_MM, ...boxes.map((box) => box.right + JOIN_REACH_MM)),
    ];
  });
  return spans.sort((a, b) => b[0] - a[0]);
}

function longestPieces({ startMm, endMm }: Band, keepOut: readonly Span[], limit: number): Piece[] {
  const pieces: Piece[] = [];
  let from = startMm;
  while (endMm - from > limit) {
    // Half a millimetre off the whole keeps a join clear of the gauge's ticks.
    let to = Math.floor(from + limit - TAB_MM - 0.5) + 0.5;
    for (const [before, after] of keepOut) if (to > before && to < after) to = before;
    if (to <= from) throw new RangeError('The marks leave no room for a join');
    pieces.push({ from, to, hasTab: true });
    from = to;
  }
  return [...pieces, { from, to: endMm, hasTab: false }];
}

/** The fewest pieces that fit `maxLength`, as even as the marks allow, which leaves no sliver and the widest margins. */
export function splitBand(band: Band, maxLength: number): Piece[] {
  const keepOut = keepOutOf(band);
  const fewest = longestPieces(band, keepOut, maxLength);
  if (fewest.length === 1) return fewest;
  for (let limit = (band.endMm - band.startMm) / fewest.length; limit < maxLength; limit += 1) {
    const pieces = longestPieces(band, keepOut, limit);
    if (pieces.length === fewest.length) return pieces;
  }
  return fewest;
}
