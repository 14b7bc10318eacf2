import { BigNumber } from 'bignumber.js';

/** A length in millimetres. Binary floats would misjudge a reading that sits exactly on the tolerance. */
export type Millimetres = BigNumber;

export const mm = (value: number | string | Millimetres): Millimetres => new BigNumber(value);

/** To 0.5 mm, halves up: the finest step that a maker can pin. */
export const toHalfMm = (length: number | Millimetres): number =>
  mm(length).times(2).integerValue(BigNumber.ROUND_HALF_CEIL).toNumber() / 2;

/** Halves away from zero. Adding 0 turns −0 into 0. */
export const toPlaces = (length: number | Millimetres, places: number): number =>
  mm(length).decimalPlaces(places, BigNumber.ROUND_HALF_UP).toNumber() + 0;

export const formatBench = (length: number | Millimetres): string => `${toHalfMm(length)} mm`;

export function formatDeviation(deviationMm: number): string {
  const size = Math.abs(deviationMm).toFixed(1);
  if (deviationMm === 0) return size;
  return `${deviationMm > 0 ? '+' : '−'}${size}`;
}
