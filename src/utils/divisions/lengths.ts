import { range } from '../collections';
import { angleBetween, NORTH, TURN } from '../geometry/vector';
import { mm, type Millimetres } from '../length/decimal';
import { lengthOf } from '../length/share';
import type { DivisionDef, Pin } from './definition';
import { crossingsWith, finalCirclesOf } from './wraps';

/** Exact lengths on the ball. Round them only to show them. */
export type BaseLengths = Readonly<Record<'pole' | 'obi' | 'segment', Millimetres>>;

export const baseLengths = ({ segments }: DivisionDef, circumferenceMm: number): BaseLengths => ({
  pole: lengthOf([1, 2], circumferenceMm),
  obi: lengthOf([1, 4], circumferenceMm),
  segment: lengthOf([1, segments], circumferenceMm),
});

/** From pin 1 round to pin 1 again. Each is k·C/n, because adding up a rounded step drifts. */
export const obiPositions = ({ segments }: DivisionDef, circumferenceMm: number): Millimetres[] =>
  range(segments + 1).map((step) => lengthOf([step, segments], circumferenceMm));

/** Rounding the share sheds float noise, so that an exact C/8 or C/4 keeps its exact half. */
const arcLength = (angle: number, circumferenceMm: number): Millimetres =>
  mm(angle / TURN)
    .decimalPlaces(14)
    .times(circumferenceMm);

export function distanceBetween(a: Pin, b: Pin, division: DivisionDef, circumferenceMm: number): Millimetres {
  const isAlongObi = division.obiPins.includes(a) && division.obiPins.includes(b);
  const angle = angleBetween(a.point, b.point);
  if (!isAlongObi) return arcLength(angle, circumferenceMm);
  return obiPositions(division, circumferenceMm)[Math.round((angle / TURN) * division.segments)];
}

/** From any center of a combination division to the nearest crossing with this many spokes. */
export function nearestCrossing(spokes: number, division: DivisionDef, circumferenceMm: number): Millimetres {
  const angles = crossingsWith(spokes, division).map((point) => angleBetween(NORTH, point));
  return arcLength(Math.min(...angles), circumferenceMm);
}

export function markingThread(
  division: DivisionDef,
  circumferenceMm: number,
): { wraps: number; length: Millimetres } {
  const wraps = finalCirclesOf(division).length;
  return { wraps, length: mm(circumferenceMm).times(wraps) };
}
