import { toHalfMm } from '../length/decimal';
import { formatLength } from '../length/formatLength';
import { lengthOf } from '../length/share';
import { plural } from '../text';
import type { Wrap } from './definition';
import { baseLengths, nearestCrossing, obiPositions } from './lengths';
import type { Division } from './table';
import { routeName } from './wraps';

/** Ticks are stored by `key`, so a key never changes. */
export type Step = { readonly key: string; readonly text: string };

const stepsFrom = (texts: Record<string, string>): Step[] =>
  Object.entries(texts).map(([key, text]) => ({ key, text }));

function baseSteps(division: Division, circumferenceMm: number): Step[] {
  const { pole, obi } = baseLengths(division, circumferenceMm);
  const half = division.segments / 2;
  const others = obiPositions(division, circumferenceMm)
    .map((position, at) => `E${at + 1} at ${toHalfMm(position)}`)
    .filter((_, at) => at % half !== 0);
  return stepsFrom({
    round: `Measure around the ball in three directions. Reshape it until each reads ${circumferenceMm} mm.`,
    north: 'Pin the north pole, N. This pin never moves.',
    south: `Pin S ${formatLength(pole)} from N, and check that distance from four directions.`,
    obi: `Pin the obi ${formatLength(obi)} from N, checking each pin from S too.`,
    'obi-spacing': `Space ${division.segments} obi pins, all measured from E1. Set E${half + 1} opposite it first, at ${formatLength(pole)}, then ${others.join(', ')} mm.`,
    'audit-base': `Audit the 4 pole routes and the ${division.segments} base segments.`,
    'wrap-lines': `Wrap ${half} times through both poles, once for each pair of opposite obi pins. Always pass the pins on the same side.`,
    'tack-poles': 'Tack the threads at both poles.',
  });
}

const wrapsText = (wraps: readonly Wrap[]): string => wraps.map(routeName).join('; ');

function closingSteps(count: number, division: Division, circumferenceMm: number): Step[] {
  const distance = formatLength(nearestCrossing(6, division, circumferenceMm));
  return stepsFrom({
    'close-crossings': `Close up the ${count} six-way crossings, each ${distance} from its three centers, and tack them.`,
  });
}

const auditText = (division: Division, circumferenceMm: number): string =>
  `Audit the ${division.edges.length} edges, each ${formatLength(lengthOf(division.edgeShare ?? [0, 1], circumferenceMm))}, and the ${division.oppositePairs.length} opposite pairs.`;

function simpleSteps(division: Division, circumferenceMm: number): Step[] {
  return stepsFrom({
    'wrap-obi': 'Wrap the obi along its pins.',
    'measure-again': `Measure again: each segment should still be ${formatLength(baseLengths(division, circumferenceMm).segment)}.`,
    'tack-crossings': `Tack the ${division.segments} crossings on the obi.`,
    'remove-pins': 'Take the pins out.',
  });
}

function c8Steps(division: Division, circumferenceMm: number): Step[] {
  const { addedWraps } = division;
  return [
    ...stepsFrom({
      'wrap-obi': 'Wrap the obi. The ball is now a Simple 4.',
      'audit-centers': auditText(division, circumferenceMm),
      'pin-middles': `Pin the middle of each edge, ${formatLength(lengthOf((division.gaugeMark ?? { share: [1, 4] }).share, circumferenceMm))} from its ends.`,
      'wrap-poles': `Add 2 wraps through the poles, which makes the Simple 8 that books start from: ${wrapsText(addedWraps.slice(0, 2))}.`,
      'wrap-diagonals': `Add the 4 diagonal wraps: ${wrapsText(addedWraps.slice(2))}.`,
    }),
    ...closingSteps(8, division, circumferenceMm),
  ];
}

function c10Steps(division: Division, circumferenceMm: number): Step[] {
  const distance = formatLength(lengthOf((division.gaugeMark ?? { share: [1, 4] }).share, circumferenceMm));
  const wrapSteps = division.oppositePairs.flatMap(([start, opposite]) => {
    const wraps = division.addedWraps.filter((wrap) => wrap.route[0] === start);
    const text = `Add ${plural(wraps.length, 'wrap')} through ${start.label} and ${opposite.label}: ${wrapsText(wraps)}.`;
    return wraps.length > 0 ? [{ key: `wrap-${start.label}`, text }] : [];
  });
  return [
    ...stepsFrom({
      'move-upper': `Leave the obi as pins or loose thread. Slide each odd pin along its line to ${distance} from N: U1, U3, U5, U7, U9.`,
      'move-lower': `Slide each even pin along its line to ${distance} from S: L2, L4, L6, L8, L10.`,
      'remove-obi': 'Take out any obi thread. It is not part of a C10.',
      'audit-centers': auditText(division, circumferenceMm),
    }),
    ...wrapSteps,
    ...stepsFrom({ 'count-spokes': 'Check that each of the 12 centers has ten spokes.' }),
    ...closingSteps(20, division, circumferenceMm),
  ];
}

export function checklistOf(division: Division, circumferenceMm: number): Step[] {
  const combinationSteps = division.code === 'C8' ? c8Steps : c10Steps;
  const ownSteps = division.isCombination ? combinationSteps : simpleSteps;
  return [...baseSteps(division, circumferenceMm), ...ownSteps(division, circumferenceMm)];
}
