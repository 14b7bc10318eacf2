import { clamp, maxBy } from '../collections';
import { EDGE_LANE, type Lane } from './band';
import type { Piece } from './pieces';
import { ASCENT, boxOf, DESCENT, snugLabel, type Box, type Shape, type TextShape } from './shapes';
import type { Subject } from './subject';
import { emsOf } from './textWidth';

const PADDING_MM = 1.2;
/** Taken where there is room to spare, so that the name is not read as part of a mark's label. */
const INDENT_MM = 2.5;

type Gap = { readonly lane: Lane; readonly left: number; readonly width: number };

function gapsIn(lane: Lane, { from, to }: Piece, taken: readonly Box[]): Gap[] {
  const [top, bottom] = [lane.baseline - ASCENT * lane.size, lane.baseline + DESCENT * lane.size];
  const inTheWay = taken
    .filter((box) => box.top < bottom && box.bottom > top)
    .sort((a, b) => a.left - b.left);
  const gaps: Gap[] = [];
  let free = from;
  for (const { left, right } of [...inTheWay, { left: to, right: to }]) {
    const width = Math.min(left, to) - free - 2 * PADDING_MM;
    if (width > 0) gaps.push({ lane, left: free + PADDING_MM, width });
    free = Math.max(free, right);
  }
  return gaps;
}

/** In the gap that lets it be largest and, among equals, the one nearest `nearMm`. */
function fitted(text: string, gaps: readonly Gap[], nearMm: number): TextShape {
  const ems = emsOf(text);
  const { lane, left, width } = maxBy(
    gaps,
    (gap) => Math.min(gap.lane.size, gap.width / ems) - Math.abs(gap.left - nearMm) / 1000,
  );
  const indent = clamp((width - ems * lane.size) / 2, 0, INDENT_MM);
  return snugLabel(text, [left + indent, lane.baseline], { size: lane.size, width: width - indent });
}

/** Writes the project's name, division and circumference wherever the piece's marks leave room. */
export function nameplate(
  { name, division, circumferenceMm, words }: Subject,
  piece: Piece,
  lanes: readonly Lane[],
  drawn: readonly Shape[],
): Shape[] {
  const taken = drawn.map(boxOf);
  const gapsBeside = (...texts: TextShape[]): Gap[] =>
    lanes.flatMap((lane) => gapsIn(lane, piece, [...taken, ...texts.map(boxOf)]));
  const gaps = gapsBeside();
  const ball = words.t('sheet.ball', { code: division.code, circumferenceMm });
  const named = fitted(name, gaps, piece.from);
  const rest = gapsBeside(named);
  if (rest.some((gap) => gap.width >= emsOf(ball) * EDGE_LANE.size))
    return [named, fitted(ball, rest, boxOf(named).right)];
  // A long name would take all the room, so it gets what the ball's size leaves.
  const sized = fitted(ball, gaps, piece.from);
  return [fitted(name, gapsBeside(sized), piece.from), sized];
}
