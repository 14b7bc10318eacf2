import { NORTH } from '../geometry/vector';
import type { DivisionDef } from './definition';
import { N, obiPinsOf, S } from './pins';
import { baseRows, heightRows } from './rows';
import { meridiansOf } from './wraps';

/** Two poles, and an obi cut into an even number of equal segments. */
export function simple(segments: number): DivisionDef {
  const obiPins = obiPinsOf(segments, ['blue']);
  return {
    wording: 'simple',
    isCombination: false,
    segments,
    poles: [N, S],
    obiPins,
    centers: [N, S, ...obiPins],
    nextPins: [],
    edges: [],
    oppositePairs: [],
    edgeShare: null,
    rulesOfThumb: null,
    keptCircles: [...meridiansOf(obiPins), NORTH],
    temporaryCircles: [],
    addedWraps: [],
    gaugeMark: null,
    rows: [...baseRows(obiPins), ...heightRows(obiPins)],
  };
}
