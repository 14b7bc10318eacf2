import { isPerpendicular, midpoint, NORTH } from '../geometry/vector';
import type { Share } from '../length/share';
import type { DivisionDef, Marking, Pin, PinPair, Step } from './definition';
import { baseLinks, N, obiPinsOf, oppositeOf, S } from './pins';
import { baseRows, edgeRows } from './rows';
import { auditCenters, baseSteps, closingSteps, setting, step, wrapObi, wrapping } from './steps';
import { meridiansOf, wrapsThrough } from './wraps';

const EDGE: Share = [1, 4];
const HALF_EDGE: Share = [1, 8];

const middleOf = ([a, b]: PinPair, index: number): Pin => ({
  label: `M${index + 1}`,
  point: midpoint(a.point, b.point),
  color: 'grey',
});

function stepsOf(marking: Marking): Step[] {
  const { centers, nextPins, addedWraps } = marking;
  return [
    ...baseSteps(marking),
    wrapObi(marking),
    auditCenters(marking),
    step('pin-middles', 'pinMiddles', {
      ...setting(nextPins),
      tapes: [{ path: [N, nextPins[0]], share: HALF_EDGE }],
    }),
    step('wrap-poles', 'wrapPoles', wrapping(addedWraps.filter(({ route }) => route[0] === N))),
    step('wrap-diagonals', 'wrapDiagonals', wrapping(addedWraps.filter(({ route }) => route[0] !== N))),
    ...closingSteps(marking, centers),
  ];
}

/** The centers are an octahedron's vertices, which are the pins of a Simple 4. */
export function c8(): DivisionDef {
  const obiPins = obiPinsOf(4, ['blue', 'orange']);
  const centers = [N, S, ...obiPins];
  const edges = baseLinks(obiPins);
  const nextPins = edges.map(middleOf);
  const oppositePairs = [N, ...obiPins.slice(0, 2)].map((pin): PinPair => [pin, oppositeOf(pin, centers)]);
  const keptCircles = [...meridiansOf(obiPins), NORTH];
  const marking: Marking = {
    wording: 'c8',
    isCombination: true,
    segments: obiPins.length,
    poles: [N, S],
    obiPins,
    centers,
    nextPins,
    edges,
    oppositePairs,
    edgeShare: EDGE,
    rulesOfThumb: null,
    keptCircles,
    temporaryCircles: [],
    addedWraps: wrapsThrough({ oppositePairs, keptCircles, nextPins }, (start) =>
      nextPins.filter((pin) => isPerpendicular(pin.point, start.point)),
    ),
    gaugeMark: { sets: 'middle', share: HALF_EDGE },
    rows: [...baseRows(obiPins), ...edgeRows(edges, EDGE)],
  };
  return { ...marking, steps: stepsOf(marking) };
}
