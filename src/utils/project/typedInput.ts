import type * as z from 'zod/mini';
import { toPlaces } from '../length/decimal';
import { formatLength } from '../length/formatLength';
import { inOtherUnits, type Meaning } from '../length/likelyMeaning';
import { parseLength, type LengthProblem } from '../length/parseLength';
import type { Unit } from '../length/units';
import { circumference, hex, name, noteText, reading } from './fields';
import { MIN_CIRCUMFERENCE_MM } from './limits';

const FIELDS = { name, hex, noteText, circumference, reading };
type TypedField = keyof typeof FIELDS;

export type InputProblem =
  | LengthProblem
  | { readonly code: 'noCircumference' | 'emptyNote' | TypedField }
  /** No circumference, but it would be one in another unit, or it may be the ball's `diameter`. */
  | { readonly code: 'otherMeaning'; readonly offers: readonly Meaning[]; readonly diameter: Meaning | null };

export type Typed<T> =
  { readonly value: T; readonly problem?: undefined } | { readonly problem: InputProblem };

function check<Field extends TypedField>(
  field: Field,
  input: unknown,
): Typed<z.output<(typeof FIELDS)[Field]>> {
  const parsed = FIELDS[field].safeParse(input);
  return parsed.success
    ? { value: parsed.data as z.output<(typeof FIELDS)[Field]> }
    : { problem: { code: field } };
}

/** Spaces, controls, joiners, and the fillers and blanks that print as nothing. */
const isBlank = (text: string): boolean => /^[\s\p{C}\p{M}\u115F\u1160\u2800\u3164\uFFA0]*$/u.test(text);

/** Stricter than storage, which must still open a blank name that was saved earlier. */
export const readName = (text: string): Typed<string> => check('name', isBlank(text) ? '' : text.trim());

export const readNote = (text: string): Typed<string> =>
  isBlank(text) ? { problem: { code: 'emptyNote' } } : check('noteText', text);

export function readHex(text: string): Typed<string> {
  const digits = text.normalize('NFKC').trim().replace(/^#/, '').toUpperCase();
  return check('hex', `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`);
}

export const isCircumference = (valueMm: number): boolean => !check('circumference', valueMm).problem;
export const isReading = (valueMm: number): boolean => !check('reading', valueMm).problem;

/** Few fractions of an inch come to whole tenths of a millimetre, so they are rounded and not refused. */
const asCircumference = ({ valueMm, unit }: Meaning): Meaning => ({
  valueMm: unit === 'in' ? toPlaces(valueMm, 1) : valueMm,
  unit,
});

export function readCircumference(text: string, unit: Unit = 'mm'): Typed<number> {
  const parsed = parseLength(text, unit);
  if (parsed.kind === 'empty') return { problem: { code: 'noCircumference' } };
  if (parsed.kind === 'invalid') return { problem: parsed.problem };
  const typed = asCircumference(parsed);
  const checked = check('circumference', typed.valueMm);
  if (!checked.problem) return checked;
  const others = parsed.hasUnit ? [] : inOtherUnits(parsed.valueMm, unit);
  const offers = others.map(asCircumference).filter((offer) => isCircumference(offer.valueMm));
  // Cores are sold by their diameter, in centimetres or inches.
  const isDiameter =
    typed.valueMm < MIN_CIRCUMFERENCE_MM &&
    typed.valueMm * Math.PI >= MIN_CIRCUMFERENCE_MM &&
    (typed.unit !== 'mm' || offers.length === 0);
  return offers.length > 0 || isDiameter
    ? { problem: { code: 'otherMeaning', offers, diameter: isDiameter ? typed : null } }
    : checked;
}

/** An emptied reading is missing, not zero. */
export function readReading(text: string, unit: Unit = 'mm'): Typed<number | null> {
  const parsed = parseLength(text, unit);
  if (parsed.kind === 'empty') return { value: null };
  return parsed.kind === 'invalid' ? { problem: parsed.problem } : check('reading', parsed.valueMm);
}

/** A box in inches shows its value rounded. Left as it is, that text still means the stored value. */
export const unlessUnchanged =
  <T extends number | null>(saved: T | undefined, read: (text: string, unit: Unit) => Typed<T>) =>
  (text: string, unit: Unit): Typed<T> =>
    typeof saved === 'number' && text.trim() === formatLength(saved, 'typed', unit)
      ? { value: saved }
      : read(text, unit);
