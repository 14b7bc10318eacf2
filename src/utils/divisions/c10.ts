import { fromSpherical, NORTH, TURN } from '../geometry/vector';
import type { Share } from '../length/share';
import type { DivisionDef, Pin, PinPair } from './definition';
import { fromNorth, N, obiPinsOf, oppositeOf, partnersOf, ringOf, S, toSouth } from './pins';
import { baseRows, edgeRows } from './rows';
import { meridiansOf, wrapsThrough } from './wraps';

/** Neighbouring vertices of an icosahedron are arctan 2 apart. */
const EDGE_ANGLE = Math.atan(2);
const EDGE: Share = [EDGE_ANGLE / TURN, 1];

/** An obi pin slides along its line to become a center, so the two have one colour. */
function centerOn({ color }: Pin, line: number): Pin {
  const isUpper = line % 2 === 0;
  return {
    label: `${isUpper ? 'U' : 'L'}${line + 1}`,
    point: fromSpherical(isUpper ? EDGE_ANGLE : Math.PI - EDGE_ANGLE, (TURN * line) / 10),
    color,
  };
}

/** The centers are an icosahedron's vertices, which stand on the lines of a Simple 10. */
export function c10(): DivisionDef {
  const obiPins = obiPinsOf(10, ['blue', 'teal', 'orange', 'pink', 'purple']);
  const nextPins = obiPins.map(centerOn);
  const upper = nextPins.filter((pin) => pin.point[2] > 0);
  const lower = nextPins.filter((pin) => pin.point[2] < 0);
  const centers = [N, S, ...nextPins];
  const edges = [
    ...fromNorth(upper),
    ...ringOf(upper),
    ...ringOf(nextPins),
    ...ringOf(lower),
    ...toSouth(lower),
  ];
  const oppositePairs = [N, ...upper].map((pin): PinPair => [pin, oppositeOf(pin, centers)]);
  const keptCircles = meridiansOf(obiPins);
  return {
    wording: 'c10',
    isCombination: true,
    segments: obiPins.length,
    poles: [N, S],
    obiPins,
    centers,
    nextPins,
    edges,
    oppositePairs,
    edgeShare: EDGE,
    // C/6, and C/6 + C/100.
    rulesOfThumb: { traditional: [1, 6], corrected: [106, 600] },
    keptCircles,
    temporaryCircles: [NORTH],
    addedWraps: wrapsThrough({ oppositePairs, keptCircles, nextPins }, (start) => partnersOf(start, edges)),
    gaugeMark: { sets: 'center', share: EDGE },
    rows: [...baseRows(obiPins), ...edgeRows(edges, EDGE)],
  };
}
