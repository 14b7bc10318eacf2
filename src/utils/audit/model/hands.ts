import type { Evidence } from '../evidence';
import { SHAPE, SIZE, slotOf } from './ball';
import { slotTerm, type Term } from './cause';

/** A maker's everyday scatter, as standard deviations. The readings choose among these. */
export type Hand = {
  readonly name: 'ordinary' | 'shaky' | 'loose';
  /** Of a pin, in each direction. */
  readonly pinMm: number;
  /** Of a reading, before it is rounded to the tape's marks. */
  readonly readingMm: number;
  /** How unusual such a maker is, in the units of a cause's charge. */
  readonly charge: number;
};

export const ORDINARY: Hand = { name: 'ordinary', pinMm: 0.55, readingMm: 0.4, charge: 0 };
/** Pins as well as anyone, but lets the tape wander. */
export const SHAKY: Hand = { name: 'shaky', pinMm: 0.55, readingMm: 0.95, charge: 3 };
/** Reads as well as anyone, but pins less neatly, as all do on a ball whose pins have been moved. */
export const LOOSE: Hand = { name: 'loose', pinMm: 1.1, readingMm: 0.4, charge: 2 };

/** The circumference was itself read from a tape. */
const SIZE_MM = 0.5;
/** Of each term of shape, as a share of C. The girths of a well-wound ball differ by up to 0.6%. */
const SHAPE_SHARE = 0.0025;

/** Rounding to a step adds a twelfth of its square. */
export const readingVarianceOf = ({ readingMm }: Hand, { tapeStepMm }: Evidence): number =>
  readingMm ** 2 + tapeStepMm ** 2 / 12;

/** All that is a little off on any ball. N has no part in it, since it is what the rest is measured against. */
export function scatterOf({ pinMm }: Hand, { division, pinsOnBall, circumferenceMm }: Evidence): Term[] {
  const slots = pinsOnBall.filter((pin) => pin !== division.poles[0]).map((pin) => slotOf(pin, division));
  return [
    slotTerm(SIZE, SIZE_MM),
    ...SHAPE.map((slot) => slotTerm(slot, SHAPE_SHARE * circumferenceMm)),
    ...slots.flatMap((slot) => [slotTerm(slot, pinMm), slotTerm(slot + 1, pinMm)]),
  ];
}
