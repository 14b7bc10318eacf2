import { range } from '../collections';
import { toHalfMm } from './decimal';

const STEP_MM = 0.5;

/** The fewest marks that reach past `limitMm` on both sides of any expected length. */
export const marksToCover = (limitMm: number): number => 2 * (Math.floor(limitMm / STEP_MM) + 1) + 1;

/** `count` marks of the tape in a row, with the one nearest to `expectedMm` in the middle. */
export function tapeStretch(expectedMm: number, count: number): number[] {
  const first = toHalfMm(expectedMm) - Math.floor((count - 1) / 2) * STEP_MM;
  return range(count).map((step) => first + step * STEP_MM);
}
