import { memoize } from '../collections';
import { neighboursOf, oppositeOf, pairName, type Division, type Pin, type PinPair } from './division';
import {
  antipode,
  cross,
  isPerpendicular,
  isSameAxis,
  isSamePoint,
  midpoint,
  normalize,
  NORTH,
  type Vector,
} from '../geometry/vector';

/** A great circle added to the base, with the four pins that the thread passes, in order. */
export type Wrap = { readonly normal: Vector; readonly route: readonly Pin[] };

export type Crossing = { readonly point: Vector; readonly spokes: number };

/** A great circle is given by the normal of its plane. */
export type Framework = {
  readonly baseCircles: readonly Vector[];
  readonly keptCircles: readonly Vector[];
  /** Base circles that come off again: the obi of a C10. */
  readonly temporaryCircles: readonly Vector[];
  readonly addedWraps: readonly Wrap[];
  readonly finalCircles: readonly Vector[];
  /** The pins to set once the base is wrapped: a C8's edge middles, a C10's ring centers. */
  readonly nextPins: readonly Pin[];
  readonly crossings: readonly Crossing[];
};

const circleThrough = (a: Vector, b: Vector): Vector => normalize(cross(a, b));

const middleOf = (edge: PinPair): Pin => ({
  label: `mid ${pairName(edge)}`,
  point: midpoint(edge[0].point, edge[1].point),
});

/** Takes each opposite pair in turn and wraps through it and every `waypoint` that gives a new circle. */
function addWraps(
  division: Division,
  kept: readonly Vector[],
  waypoints: (start: Pin) => Pin[],
  pins: Pin[],
): Wrap[] {
  const wraps: Wrap[] = [];
  for (const [start, opposite] of division.oppositePairs) {
    for (const waypoint of waypoints(start)) {
      const normal = circleThrough(start.point, waypoint.point);
      const wrapped = [...kept, ...wraps.map((wrap) => wrap.normal)];
      if (wrapped.some((circle) => isSameAxis(circle, normal))) continue;
      wraps.push({ normal, route: [start, waypoint, opposite, oppositeOf(waypoint, pins)] });
    }
  }
  return wraps;
}

function findCrossings(circles: readonly Vector[]): Crossing[] {
  const crossings: Crossing[] = [];
  circles.forEach((first, index) => {
    for (const second of circles.slice(0, index)) {
      const point = normalize(cross(first, second));
      if (crossings.some((known) => isSamePoint(known.point, point))) continue;
      const spokes = 2 * circles.filter((circle) => isPerpendicular(circle, point)).length;
      crossings.push({ point, spokes }, { point: antipode(point), spokes });
    }
  });
  return crossings;
}

export const frameworkOf = memoize((division: Division): Framework => {
  const { code, obiPins, segments, centers, edges, poles } = division;
  const meridians = obiPins.slice(0, segments / 2).map((pin) => circleThrough(NORTH, pin.point));
  const baseCircles = [...meridians, NORTH];
  const isC10 = code === 'C10';
  const keptCircles = isC10 ? meridians : baseCircles;
  const nextPins = isC10 ? centers.filter((pin) => !poles.includes(pin)) : edges.map(middleOf);
  const waypoints = (start: Pin): Pin[] =>
    isC10 ? neighboursOf(start, division) : nextPins.filter((pin) => isPerpendicular(pin.point, start.point));
  const addedWraps = addWraps(division, keptCircles, waypoints, nextPins);
  const finalCircles = [...keptCircles, ...addedWraps.map((wrap) => wrap.normal)];
  return {
    baseCircles,
    keptCircles,
    temporaryCircles: isC10 ? [NORTH] : [],
    addedWraps,
    finalCircles,
    nextPins,
    crossings: findCrossings(finalCircles),
  };
});

export const crossingsWith = (spokes: number, framework: Framework): Vector[] =>
  framework.crossings.filter((crossing) => crossing.spokes === spokes).map((crossing) => crossing.point);

export const routeName = (wrap: Wrap): string => wrap.route.map((pin) => pin.label).join(' → ');
