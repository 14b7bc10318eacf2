import { maxBy } from '../collections';
import { angleBetween, dot, NORTH, TURN } from '../geometry/vector';
import type { Marking, Pin, Step, StepCode, Tape, Wrap } from './definition';
import { finalPinsOf, N, oppositeOf, S } from './pins';
import { rowsOfKind } from './rows';
import { crossingsWith, finalCirclesOf, meridiansOf } from './wraps';

// The steps that several divisions share, and the parts that steps are made of.

export const step = (key: string, code: StepCode, parts: Partial<Step>): Step => ({
  key,
  code,
  pins: [],
  listing: null,
  sets: [],
  removes: [],
  wraps: [],
  crossings: [],
  tapes: [],
  traces: [],
  guides: [],
  opens: null,
  ...parts,
});

export const setting = (pins: readonly Pin[]): Partial<Step> => ({ pins, sets: pins });

/** Wraps in a group start at the pins that it is about. */
export const wrapping = (wraps: readonly Wrap[]): Partial<Step> => ({
  wraps,
  pins: [...new Set(wraps.flatMap(({ route }) => [route[0], route[2]]))],
});

/** Rows of one length: the first shows it, and the hand follows them all. */
export const measuring = ([first, ...others]: readonly Tape[]): Partial<Step> => ({
  tapes: [first],
  traces: others.map(({ path }) => path),
});

function pinningSteps(marking: Marking): Step[] {
  const { obiPins } = marking;
  const [routes, segments] = [rowsOfKind(marking, 'pole'), rowsOfKind(marking, 'segment')];
  return [
    step('north', 'north', setting([N])),
    step('south', 'south', { ...setting([S]), ...measuring(routes) }),
    step('obi', 'obi', {
      ...setting(obiPins),
      // Where all but the first are alike, a list would only repeat itself.
      listing: new Set(obiPins.map(({ color }) => color)).size > 2 ? 'colors' : 'tally',
      tapes: [N, S].map((pole) => ({ path: [pole, obiPins[0]], share: [1, 4] })),
      guides: [NORTH],
    }),
    step('obi-spacing', 'obiSpacing', { ...measuring(segments), pins: obiPins, listing: 'positions' }),
    step('audit-base', 'auditBase', {
      tapes: [segments[0], routes[0]],
      traces: [...routes, ...segments].map(({ path }) => path),
      opens: { tab: 'audit', section: 'girth' },
    }),
  ];
}

/** From a bare ball to the lines through its poles. */
export function baseSteps(marking: Marking): Step[] {
  const { obiPins } = marking;
  const girths = rowsOfKind(marking, 'girth');
  const meridians = meridiansOf(obiPins);
  const lines = meridians.map((normal, line) => ({
    normal,
    route: [N, obiPins[line], S, oppositeOf(obiPins[line], obiPins)],
  }));
  return [
    step('supplies', 'supplies', {
      pins: finalPinsOf(marking),
      listing: 'tally',
      guides: finalCirclesOf(marking),
    }),
    step('round', 'round', measuring(girths)),
    step('print-strip', 'printStrip', { tapes: [girths[0]], opens: { tab: 'strip' } }),
    ...pinningSteps(marking),
    step('anchor-thread', 'anchor', { pins: [N], guides: [...meridians, NORTH] }),
    step('wrap-lines', 'wrapLines', { ...wrapping(lines), guides: [NORTH] }),
    step('tack-poles', 'tackPoles', { pins: [N, S], guides: [NORTH] }),
  ];
}

export const wrapObi = ({ obiPins }: Marking): Step =>
  step('wrap-obi', 'wrapObi', { pins: obiPins, wraps: [{ normal: NORTH, route: [] }] });

export const auditCenters = (marking: Marking): Step =>
  step('audit-centers', 'auditCenters', {
    ...measuring(rowsOfKind(marking, 'edge')),
    opens: { tab: 'audit', section: 'edge' },
  });

export function removePins(marking: Marking): Step {
  const pins = finalPinsOf(marking);
  return step('remove-pins', 'removePins', { pins, removes: pins });
}

/** How a combination ends. `looseCenters` have threads that are not yet tacked. */
export function closingSteps(marking: Marking, looseCenters: readonly Pin[]): Step[] {
  const crossings = crossingsWith(6, marking);
  // Of those next to N, the one beside line 1.
  const point = maxBy(crossings, (crossing) => dot(crossing, [0.2, 0.1, 1]));
  return [
    step('tack-centers', 'tackCenters', { pins: looseCenters }),
    step('close-crossings', 'closeCrossings', {
      crossings,
      tapes: [{ path: [N, { point }], share: [angleBetween(NORTH, point) / TURN, 1] }],
    }),
    removePins(marking),
  ];
}
