import { range } from '../collections';
import { MM_PER, PARTS_PER_INCH, type Unit } from '../length/units';

export type Tick = {
  readonly atMm: number;
  readonly length: number;
  /** A centimetre or an inch, which gets a figure. */
  readonly isWhole: boolean;
};

type Graduation = {
  readonly stepMm: number;
  /** The longest first: every so many steps, a tick is this long. */
  readonly ticks: readonly (readonly [every: number, length: number])[];
};

const METRIC: Graduation = {
  stepMm: 1,
  ticks: [
    [10, 1.5],
    [5, 1.1],
    [1, 0.65],
  ],
};
const INCHES: Graduation = {
  stepMm: MM_PER.in / PARTS_PER_INCH,
  ticks: [
    [PARTS_PER_INCH, 1.9],
    [16, 1.6],
    [8, 1.3],
    [4, 1],
    [2, 0.7],
    [1, 0.4],
  ],
};

/** A tick any nearer to the end would blur it. */
const END_CLEARANCE_MM = 0.4;

/** A rule's ticks in this unit, from 0 to short of `lengthMm`. */
export function ticksAlong(lengthMm: number, unit: Unit): Tick[] {
  const { stepMm, ticks } = unit === 'in' ? INCHES : METRIC;
  return range(Math.ceil((lengthMm - END_CLEARANCE_MM) / stepMm)).map((step) => {
    const rank = ticks.findIndex(([every]) => step % every === 0);
    return { atMm: step * stepMm, length: ticks[rank][1], isWhole: rank === 0 };
  });
}
