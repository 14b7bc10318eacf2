import { dot, fromSpherical, NORTH, TURN } from '../geometry/vector';
import type { Share } from '../length/share';
import type { DivisionDef, Marking, Pin, PinPair, Step } from './definition';
import { fromNorth, N, obiPinsOf, oppositeOf, partnersOf, ringOf, S, toSouth } from './pins';
import { baseRows, edgeRows, rowsOfKind } from './rows';
import { auditCenters, baseSteps, closingSteps, setting, step, wrapping } from './steps';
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

/** The obi pins whose centers lie round `pole` slide there. */
function sliding(pole: Pin, { obiPins, nextPins }: Marking): Partial<Step> {
  const slides = obiPins
    .map((pin, line): PinPair => [pin, nextPins[line]])
    .filter(([, center]) => dot(center.point, pole.point) > 0);
  const centers = slides.map(([, center]) => center);
  return {
    ...setting(centers),
    removes: slides.map(([pin]) => pin),
    listing: 'slides',
    tapes: [{ path: [pole, centers[0]], share: EDGE }],

    guides: [NORTH],
  };
}

function stepsOf(marking: Marking): Step[] {
  const { centers, nextPins, addedWraps } = marking;
  const starts = [...new Set(addedWraps.map(({ route }) => route[0]))];
  return [
    ...baseSteps(marking),
    step('move-upper', 'moveUpper', sliding(N, marking)),
    step('move-lower', 'moveLower', sliding(S, marking)),
    step('remove-obi', 'removeObi', { traces: [rowsOfKind(marking, 'girth')[0].path], guides: [NORTH] }),
    auditCenters(marking),
    ...starts.map((start) =>
      step(
        `wrap-${start.label}`,
        'wrapThrough',
        wrapping(addedWraps.filter(({ route }) => route[0] === start)),
      ),
    ),
    step('count-spokes', 'countSpokes', { pins: centers }),
    ...closingSteps(marking, nextPins),
  ];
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
  const marking: Marking = {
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
  return { ...marking, steps: stepsOf(marking) };
}
