import { mm, toPlaces } from './decimal';
import { inUnit, toMillimetres, UNITS, type Unit } from './units';

/** What a typed figure may have stood for. */
export type Meaning = { readonly valueMm: number; readonly unit: Unit };

/** The figure that gave `valueMm` in `unit`, read in each other unit. */
export function inOtherUnits(valueMm: number, unit: Unit): Meaning[] {
  // Four digits are all that anyone types, and shed what was added by rounding inches.
  const figure = inUnit(valueMm, unit).precision(4);
  return UNITS.filter((other) => other !== unit).map((other) => ({
    valueMm: toMillimetres(figure, other),
    unit: other,
  }));
}

/** No ball is marked so badly that a row is out by this share, so a value that near is no slip of typing. */
const NEAR = 0.12;
const DECIMAL_SLIPS = [0.1, 0.01, 10];

/** For a reading far from `expectedMm`: the same digits in another unit, or with the point elsewhere, if that fits. */
export function likelyMeaning(valueMm: number, expectedMm: number, unit: Unit): Meaning | null {
  const isNear = (value: number): boolean => Math.abs(value - expectedMm) <= NEAR * expectedMm;
  if (isNear(valueMm)) return null;
  const shifted = DECIMAL_SLIPS.map((factor) => ({ valueMm: toPlaces(mm(valueMm).times(factor), 2), unit }));
  return [...inOtherUnits(valueMm, unit), ...shifted].find((meaning) => isNear(meaning.valueMm)) ?? null;
}
