import { NORTH } from '../geometry/vector';
import type { DivisionDef, Marking, Step } from './definition';
import { N, obiPinsOf, S } from './pins';
import { baseRows, heightRows, rowsOfKind } from './rows';
import { baseSteps, measuring, removePins, step, wrapObi } from './steps';
import { meridiansOf } from './wraps';

function stepsOf(marking: Marking): Step[] {
  const { obiPins } = marking;
  const segments = rowsOfKind(marking, 'segment');
  return [
    ...baseSteps(marking),
    wrapObi(marking),
    step('measure-again', 'measureAgain', {
      ...measuring(segments),
      pins: obiPins,
      opens: { tab: 'audit', section: 'segment' },
    }),
    step('tack-crossings', 'tackCrossings', { pins: obiPins }),
    removePins(marking),
  ];
}

/** Two poles, and an obi cut into an even number of equal segments. */
export function simple(segments: number): DivisionDef {
  const obiPins = obiPinsOf(segments, ['blue']);
  const marking: Marking = {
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
  return { ...marking, steps: stepsOf(marking) };
}
