import { mm, toPlaces, type Millimetres } from './decimal';

export const UNITS = ['mm', 'cm', 'in'] as const;
export type Unit = (typeof UNITS)[number];

export const MM_PER: Record<Unit, number> = { mm: 1, cm: 10, in: 25.4 };

export const PARTS_PER_INCH = 32;

/** The finest step that a tape in this unit is read to. */
export const TAPE_STEP_MM: Record<Unit, number> = { mm: 0.5, cm: 0.5, in: MM_PER.in / PARTS_PER_INCH };

/** Inches go to 0.01 mm, which tells every mark of their tape apart and keeps a backup legible. */
export function toMillimetres(figure: number | string | Millimetres, unit: Unit): number {
  const length = mm(figure).times(MM_PER[unit]);
  return unit === 'in' ? toPlaces(length, 2) : length.toNumber();
}

export const inUnit = (lengthMm: number | Millimetres, unit: Unit): Millimetres =>
  mm(lengthMm).div(MM_PER[unit]);

/** The step of the tape that these lengths were read from. It is theirs, whatever unit they are now shown in. */
export function tapeStepOf(lengthsMm: readonly number[]): number {
  const countOn = (stepMm: number): number =>
    lengthsMm.filter((length) => Math.abs(length - Math.round(length / stepMm) * stepMm) < 0.01).length;
  return countOn(TAPE_STEP_MM.in) > Math.max(countOn(TAPE_STEP_MM.mm), lengthsMm.length / 2)
    ? TAPE_STEP_MM.in
    : TAPE_STEP_MM.mm;
}
