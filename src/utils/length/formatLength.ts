import { mm, toHalfMm, toPlaces, type Millimetres } from './decimal';
import { inUnit, PARTS_PER_INCH, type Unit } from './units';

type Length = number | Millimetres;
type Figure = (lengthMm: Length) => string;

/** The ways to round a length in one unit. */
type Scale = Record<'tape' | 'fine' | 'fixed' | 'typed' | 'rough' | 'tolerance' | 'thread', Figure>;

function metric(unit: 'mm' | 'cm', places: number): Scale {
  const plain: Figure = (length) => inUnit(length, unit).toFixed();
  const fixed: Figure = (length) => inUnit(toPlaces(length, 1), unit).toFixed(places);
  return {
    tape: (length) => plain(toHalfMm(length)),
    fine: (length) => plain(toPlaces(length, 1)),
    fixed,
    typed: plain,
    rough: (length) => plain(mm(toPlaces(length, 0)).precision(2)),
    tolerance: plain,
    thread: (length) => `${toPlaces(mm(length).div(1000), 2).toFixed(2)} m`,
  };
}

/** A whole number and a fraction in lowest terms, as on a tape: 2 25/32, 9 1/2, 3/4. */
export function mixedFraction(parts: number, perWhole: number): string {
  const [whole, rest] = [Math.floor(parts / perWhole), parts % perWhole];
  if (rest === 0) return `${whole}`;
  // The denominator is a power of two, so the lowest set bit is the common factor.
  const common = rest & -rest;
  return `${whole > 0 ? `${whole} ` : ''}${rest / common}/${perWhole / common}`;
}

/** For running text, where “7” at the end of one line and “7/8” on the next would read as two lengths. */
export const unbroken = (length: string): string => length.replace(/ (?=\d+\/)/, '\u00A0');

function inches(): Scale {
  const toNearest =
    (perInch: number): Figure =>
    (length) =>
      mixedFraction(toPlaces(inUnit(length, 'in').times(perInch), 0), perInch);
  const tape = toNearest(PARTS_PER_INCH);
  return {
    tape,
    fine: tape,
    fixed: tape,
    typed: tape,
    rough: toNearest(8),
    // In thirty-seconds two of the five tolerances would look the same.
    tolerance: (length) => inUnit(length, 'in').toFixed(2),
    thread: (length) => `${inUnit(length, 'in').div(36).toFixed(1)} yd`,
  };
}

const SCALES: Record<Unit, Scale> = { mm: metric('mm', 1), cm: metric('cm', 2), in: inches() };

function signed(length: Length, unit: Unit): string {
  const size = SCALES[unit].fixed(mm(length).abs());
  return Number(size) === 0 ? size : `${mm(length).isNegative() ? '−' : '+'}${size}`;
}

type Style = (lengthMm: Length, unit: Unit) => string;
const figure =
  (rounding: keyof Scale): Style =>
  (length, unit) =>
    SCALES[unit][rounding](length);
const withUnit =
  (rounding: keyof Scale, gap = ' '): Style =>
  (length, unit) =>
    `${SCALES[unit][rounding](length)}${gap}${unit}`;

const STYLES = {
  /** As finely as a pin can be set: 70.5 mm. */
  tape: withUnit('tape'),
  tapeFigure: figure('tape'),
  /** To the step of a deviation, so that the subtraction can be followed: 55.5 mm, 400 mm. */
  fine: withUnit('fine'),
  fineFigure: figure('fine'),
  /** For the box that it is typed in. */
  typed: figure('typed'),
  rough: withUnit('rough'),
  tolerance: withUnit('tolerance'),
  toleranceFigure: figure('tolerance'),
  deviation: signed,
  spread: withUnit('fixed', '\u00A0'),
  thread: figure('thread'),
} satisfies Record<string, Style>;

export type LengthStyle = keyof typeof STYLES;
export const LENGTH_STYLES = Object.keys(STYLES) as LengthStyle[];

/** Every length that a screen or the sheet shows comes through here. */
export const formatLength = (lengthMm: Length, style: LengthStyle = 'tape', unit: Unit = 'mm'): string =>
  STYLES[style](lengthMm, unit);
