import { range } from '../collections';
import { mm, toPlaces } from './decimal';
import { TAPE_STEP_MM, type Unit } from './units';

/** The fewest marks that reach past `limitMm` on both sides of any expected length. */
export const marksToCover = (limitMm: number, unit: Unit): number =>
  2 * Math.ceil((limitMm + 0.1) / TAPE_STEP_MM[unit] + 0.5) + 1;

/** `count` marks of the tape in a row, in millimetres, with the one nearest to `expectedMm` in the middle. */
export function tapeStretch(expectedMm: number, count: number, unit: Unit): number[] {
  const stepMm = TAPE_STEP_MM[unit];
  const first = Math.round(expectedMm / stepMm) - Math.floor((count - 1) / 2);
  return range(count).map((step) => toPlaces(mm(stepMm).times(first + step), 2));
}
