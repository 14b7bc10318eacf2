import { range } from '../collections';
import { mm, type Millimetres } from '../length/decimal';
import type { Division, Pin } from './division';
import { crossingsWith, frameworkOf } from './wraps';
import { angleBetween, NORTH, TURN } from '../geometry/vector';

/** Exact lengths on the ball. Round them only to show them. */
export type MarkingLengths = {
  readonly pole: Millimetres;
  readonly obi: Millimetres;
  readonly segment: Millimetres;
  readonly edge: Millimetres;
};

export function markingLengths(division: Division, circumferenceMm: number): MarkingLengths {
  const circumference = mm(circumferenceMm);
  return {
    pole: circumference.div(2),
    obi: circumference.div(4),
    segment: circumference.div(division.segments),
    edge: circumference.times(division.edgeShare),
  };
}

/** From pin 1 round to pin 1 again. Each is k·C/n, because adding up a rounded step drifts. */
export const obiPositions = ({ segments }: Division, circumferenceMm: number): Millimetres[] =>
  range(segments + 1).map((step) => mm(circumferenceMm).times(step).div(segments));

/** The two rules of thumb for a C10's edge: C/6, and C/6 + C/100. */
export function traditionalEdges(circumferenceMm: number): { sixth: Millimetres; corrected: Millimetres } {
  const sixth = mm(circumferenceMm).div(6);
  return { sixth, corrected: sixth.plus(mm(circumferenceMm).div(100)) };
}

/** Rounding the share sheds float noise, so that an exact C/8 or C/4 keeps its exact half. */
const arcLength = (angle: number, circumferenceMm: number): Millimetres =>
  mm(angle / TURN)
    .decimalPlaces(14)
    .times(circumferenceMm);

export function distanceBetween(a: Pin, b: Pin, division: Division, circumferenceMm: number): Millimetres {
  const isAlongObi = division.obiPins.includes(a) && division.obiPins.includes(b);
  const angle = angleBetween(a.point, b.point);
  if (!isAlongObi) return arcLength(angle, circumferenceMm);
  return obiPositions(division, circumferenceMm)[Math.round((angle / TURN) * division.segments)];
}

/** From any center of a combination division to the nearest crossing with this many spokes. */
export function nearestCrossing(spokes: number, division: Division, circumferenceMm: number): Millimetres {
  const angles = crossingsWith(spokes, frameworkOf(division)).map((point) => angleBetween(NORTH, point));
  return arcLength(Math.min(...angles), circumferenceMm);
}

/** How far each next pin stands from its pole (C10) or from the ends of its edge (C8). */
export function nextPinDistance(division: Division, circumferenceMm: number): Millimetres {
  const { edge } = markingLengths(division, circumferenceMm);
  return division.code === 'C8' ? edge.div(2) : edge;
}

export function markingThread(
  division: Division,
  circumferenceMm: number,
): { wraps: number; length: Millimetres } {
  const wraps = frameworkOf(division).finalCircles.length;
  return { wraps, length: mm(circumferenceMm).times(wraps) };
}
