import { mm, type Millimetres } from './decimal';

/** A part of the circumference. As a fraction, C/6 of 301.5 mm is exactly 50.25 and rounds as it should. */
export type Share = readonly [times: number, over: number];

export const lengthOf = ([times, over]: Share, circumferenceMm: number): Millimetres =>
  mm(circumferenceMm).times(times).div(over);

/** The share as a formula, which reads the same in every language. */
export const shareName = ([times, over]: Share): string =>
  times === 1 ? `C/${over}` : `${(times / over).toFixed(5)} × C`;
