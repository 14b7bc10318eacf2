import { clamp, memoize } from '../../collections';
import type { Pin } from '../../divisions/definition';
import type { Division } from '../../divisions/table';
import { EPSILON } from '../../geometry/precision';
import { cross, dot, poleOf, scale, tangentToward, type Vector } from '../../geometry/vector';
import type { Evidence } from '../evidence';
import { perfectBall, slotOf } from './ball';
import { slotTerm, type Cause, type Term } from './cause';
import { axesOf } from './place';
import { sparseOf } from './sparse';

/** A misplaced pin is usually a few millimetres off. Its rows may show that it is farther, up to the second figure. */
const PIN_OFF_MM = [3.5, 14] as const;
/** An offset in no particular direction has this share of its length along each axis. */
const SHARE_PER_AXIS = Math.SQRT1_2;
const RING_OFF_MM = 5;
const DRIFT_MM = 4;

/** About one pin in ten is misplaced on a ball that needs advice. N is set first and tacked, so it seldom is. */
const CHARGES = { pin: 4.5, north: 10, carried: 4, leftBehind: 6, ring: 5, drift: 7 };

/** With this few segments, drift is no different from a misplaced pin or two. */
const FEWEST_SEGMENTS_TO_DRIFT = 6;

function together(pins: readonly Pin[], division: Division, moveOf: (pin: Pin, at: number) => Vector): Term {
  const shift = perfectBall(division);
  pins.forEach((pin, at) =>
    axesOf(pin).forEach((axis, k) => (shift[slotOf(pin, division) + k] = dot(axis, moveOf(pin, at)))),
  );
  return { shift: sparseOf(shift) };
}

/** How much of S's error a pin inherits: all if it is set from S, half if it is set between the poles. */
export function shareFromSouth({ point }: Pin): number {
  if (Math.abs(point[2]) < EPSILON) return 0.5;
  return point[2] < 0 ? 1 : 0;
}

/** A wrong S turns what is set from it. Those pins stay turned when S alone is put right. */
function carriedFromSouth(division: Division): Cause[] {
  const south = division.poles[1];
  const turning = (pins: readonly Pin[]): Term[] =>
    axesOf(south).map((direction) => {
      const turn = scale(cross(south.point, direction), PIN_OFF_MM[0]);
      return together(pins, division, (pin) => scale(cross(turn, pin.point), shareFromSouth(pin)));
    });
  const pins = division.centers.filter((pin) => pin !== south && shareFromSouth(pin) > 0);
  return [
    { kind: 'carried', pin: south, terms: turning([south, ...pins]), charge: CHARGES.carried },
    { kind: 'ring', pins, terms: turning(pins), charge: CHARGES.leftBehind },
  ];
}

export const awayFromPole = ({ point }: Pin): Vector => scale(tangentToward(point, poleOf(point)), -1);

/** The centers that are set from each pole, and both sets at once, since one mark on the gauge sets them all. */
function rings(division: Division): Cause[] {
  const all = division.centers.filter((pin) => !division.poles.includes(pin));
  const sets = division.poles.map((pole) => all.filter((pin) => dot(poleOf(pin.point), pole.point) > 0));
  return (sets[1].length > 0 ? [all, ...sets] : [all]).map((pins) => ({
    kind: 'ring',
    pins,
    terms: [together(pins, division, (pin) => scale(awayFromPole(pin), RING_OFF_MM))],
    charge: CHARGES.ring,
  }));
}

/** Stepping round with a rounded length leaves a ramp. A tape that is slack on one side leaves a wave. */
function drifts(division: Division): Cause[] {
  const { obiPins: pins, segments } = division;
  if (segments < FEWEST_SEGMENTS_TO_DRIFT) return [];
  const eastward = (shareOf: (pin: Pin, at: number) => number): Term =>
    together(pins, division, (pin, at) => scale(axesOf(pin)[0], DRIFT_MM * shareOf(pin, at)));
  const ramp = [eastward((_, at) => at / (segments - 1) - 0.5)];
  const wave = [eastward(({ point }) => point[0]), eastward(({ point }) => point[1])];
  return [ramp, wave].map((terms) => ({ kind: 'drift', pins, terms, charge: CHARGES.drift }));
}

const sharedSlipsOf = memoize((division: Division): Cause[] => [
  ...carriedFromSouth(division),
  ...rings(division),
  ...drifts(division),
]);

function misplaced(pin: Pin, { division, observations }: Evidence): Cause[] {
  const own = observations.filter(({ row }) => row.pins.includes(pin));
  const isNorth = pin === division.poles[0];
  // The base is measured from N, so only edges can show that N itself has moved.
  if (!own.some(({ row }) => !isNorth || row.stage === 'centers')) return [];
  const largestMm = Math.max(...own.map(({ deviationMm }) => Math.abs(deviationMm)));
  const offMm = clamp(SHARE_PER_AXIS * largestMm, ...PIN_OFF_MM);
  const slot = slotOf(pin, division);
  const terms = [slotTerm(slot, offMm), slotTerm(slot + 1, offMm)];
  return [{ kind: 'pin', pin, terms, charge: isNorth ? CHARGES.north : CHARGES.pin }];
}

/** The slips that put pins in the wrong place. */
export const pinCauses = (evidence: Evidence): Cause[] => [
  ...evidence.pinsOnBall.flatMap((pin) => misplaced(pin, evidence)),
  ...sharedSlipsOf(evidence.division),
];
