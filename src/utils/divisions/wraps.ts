import { memoize } from '../collections';
import { circleThrough, findCrossings } from '../geometry/circles';
import { isSameAxis, NORTH, type Vector } from '../geometry/vector';
import type { DivisionDef, Marking, Pin, PinPair, Wrap } from './definition';
import { oppositeOf } from './pins';

/** The circles through both poles, one for each pair of opposite obi pins. */
export const meridiansOf = (obiPins: readonly Pin[]): Vector[] =>
  obiPins.slice(0, obiPins.length / 2).map((pin) => circleThrough(NORTH, pin.point));

/** Takes each opposite pair in turn and wraps through it and every waypoint that gives a new circle. */
export function wrapsThrough(
  {
    oppositePairs,
    keptCircles,
    nextPins,
  }: { oppositePairs: PinPair[]; keptCircles: Vector[]; nextPins: Pin[] },
  waypointsFrom: (start: Pin) => Pin[],
): Wrap[] {
  const wraps: Wrap[] = [];
  for (const [start, opposite] of oppositePairs) {
    for (const waypoint of waypointsFrom(start)) {
      const normal = circleThrough(start.point, waypoint.point);
      const wrapped = [...keptCircles, ...wraps.map((wrap) => wrap.normal)];
      if (wrapped.some((circle) => isSameAxis(circle, normal))) continue;
      wraps.push({ normal, route: [start, waypoint, opposite, oppositeOf(waypoint, nextPins)] });
    }
  }
  return wraps;
}

export const baseCirclesOf = ({ keptCircles, temporaryCircles }: DivisionDef): Vector[] => [
  ...keptCircles,
  ...temporaryCircles,
];

export const finalCirclesOf = ({ keptCircles, addedWraps }: Marking): Vector[] => [
  ...keptCircles,
  ...addedWraps.map((wrap) => wrap.normal),
];

export const crossingsOf = memoize((division: Marking) => findCrossings(finalCirclesOf(division)));

export const crossingsWith = (spokes: number, division: Marking): Vector[] =>
  crossingsOf(division).flatMap((crossing) => (crossing.spokes === spokes ? [crossing.point] : []));

export const routeName = (wrap: Wrap): string => wrap.route.map((pin) => pin.label).join(' → ');
