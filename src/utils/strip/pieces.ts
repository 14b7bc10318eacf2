export const TAB_MM = 10;
/** Room for a mark's label and the join's own. */
const CLEARANCE_MM = 10;

/** A stretch of a band, in the band's own millimetres. All but the last carry a glue tab beyond `to`. */
export type Piece = { readonly from: number; readonly to: number; readonly hasTab: boolean };

export const paperLength = ({ from, to, hasTab }: Piece): number => to - from + (hasTab ? TAB_MM : 0);

function longestPieces(
  start: number,
  end: number,
  marksDescending: readonly number[],
  limit: number,
): Piece[] {
  const pieces: Piece[] = [];
  let from = start;
  while (end - from > limit) {
    // Half a millimetre off the whole keeps a join clear of the gauge's ticks.
    let to = Math.floor(from + limit - TAB_MM - 0.5) + 0.5;
    for (const mark of marksDescending) if (Math.abs(to - mark) < CLEARANCE_MM) to = mark - CLEARANCE_MM;
    pieces.push({ from, to, hasTab: true });
    from = to;
  }
  return [...pieces, { from, to: end, hasTab: false }];
}

/** The fewest pieces that fit `maxLength`, as even as the marks allow, which leaves no sliver and the widest margins. */
export function splitBand(start: number, end: number, marks: readonly number[], maxLength: number): Piece[] {
  const marksDescending = [...marks].sort((a, b) => b - a);
  const fewest = longestPieces(start, end, marksDescending, maxLength);
  for (let limit = (end - start) / fewest.length; limit < maxLength; limit += 1) {
    const pieces = longestPieces(start, end, marksDescending, limit);
    if (pieces.length === fewest.length) return pieces;
  }
  return fewest;
}
