import { BigNumber } from 'bignumber.js';

/** A length in millimetres. Binary floats would misjudge a reading that sits exactly on the tolerance. */
export type Millimetres = BigNumber;

export const mm = (value: number | string | Millimetres): Millimetres => new BigNumber(value);

/** Halves up. Half a millimetre is the finest step that a maker can pin. */
export const toHalfMm = (length: number | Millimetres): number =>
  mm(length).times(2).integerValue(BigNumber.ROUND_HALF_CEIL).toNumber() / 2;

/** Halves away from zero. Adding 0 turns −0 into 0. */
export const toPlaces = (length: number | Millimetres, places: number): number =>
  mm(length).decimalPlaces(places, BigNumber.ROUND_HALF_UP).toNumber() + 0;
