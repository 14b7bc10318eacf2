import { mm, toHalfMm, toPlaces, type Millimetres } from './decimal';

type Length = number | Millimetres;

export const UNIT = 'mm';

function signed(deviation: Length): string {
  const shown = toPlaces(deviation, 1);
  return `${['−', '', '+'][Math.sign(shown) + 1]}${Math.abs(shown).toFixed(1)}`;
}

const STYLES = {
  /** As finely as a pin can be set: 70.5 mm. */
  tape: (length) => `${toHalfMm(length)} ${UNIT}`,
  tapeFigure: (length) => `${toHalfMm(length)}`,
  /** To the step of a deviation, so that the subtraction can be followed: 55.5 mm, 400 mm. */
  fine: (length) => `${toPlaces(length, 1)} ${UNIT}`,
  fineFigure: (length) => `${toPlaces(length, 1)}`,
  /** All that was stored, for the box that it was typed in. */
  typed: (length) => mm(length).toFixed(),
  deviation: signed,
  spread: (length) => `${toPlaces(length, 1).toFixed(1)}\u00A0${UNIT}`,
  thread: (length) => `${toPlaces(mm(length).div(1000), 2).toFixed(2)} m`,
} satisfies Record<string, (length: Length) => string>;

export type LengthStyle = keyof typeof STYLES;
export const LENGTH_STYLES = Object.keys(STYLES) as LengthStyle[];

/** Every length that a screen or the sheet shows comes through here. */
export const formatLength = (lengthMm: Length, style: LengthStyle = 'tape'): string =>
  STYLES[style](lengthMm);
