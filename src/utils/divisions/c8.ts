import { isPerpendicular, midpoint, NORTH } from '../geometry/vector';
import type { Share } from '../length/share';
import type { DivisionDef, Pin, PinPair } from './definition';
import { baseLinks, N, obiPinsOf, oppositeOf, S } from './pins';
import { baseRows, edgeRows } from './rows';
import { meridiansOf, wrapsThrough } from './wraps';

const EDGE: Share = [1, 4];

const middleOf = ([a, b]: PinPair, index: number): Pin => ({
  label: `M${index + 1}`,
  point: midpoint(a.point, b.point),
  color: 'grey',
});

/** The centers are an octahedron's vertices, which are the pins of a Simple 4. */
export function c8(): DivisionDef {
  const obiPins = obiPinsOf(4, ['blue', 'orange']);
  const centers = [N, S, ...obiPins];
  const edges = baseLinks(obiPins);
  const nextPins = edges.map(middleOf);
  const oppositePairs = [N, ...obiPins.slice(0, 2)].map((pin): PinPair => [pin, oppositeOf(pin, centers)]);
  const keptCircles = [...meridiansOf(obiPins), NORTH];
  return {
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
    gaugeMark: { sets: 'middle', share: [1, 8] },
    rows: [...baseRows(obiPins), ...edgeRows(edges, EDGE)],
  };
}
