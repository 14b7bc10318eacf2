import type * as z from 'zod/mini';
import { mm } from '../length/decimal';
import { parseLength, type LengthProblem } from '../length/parseLength';
import * as fields from './fields';

type TypedField = 'name' | 'hex' | 'noteText' | 'circumference' | 'reading';

export type InputProblem =
  | LengthProblem
  | { readonly code: 'noCircumference' | 'emptyNote' | TypedField }
  | { readonly code: 'maybeCentimetres'; readonly centimetres: number; readonly valueMm: number };

export type Typed<T> =
  { readonly value: T; readonly problem?: undefined } | { readonly problem: InputProblem };

function check<Field extends TypedField>(
  field: Field,
  input: unknown,
): Typed<z.output<(typeof fields)[Field]>> {
  const parsed = fields[field].safeParse(input);
  return parsed.success
    ? { value: parsed.data as z.output<(typeof fields)[Field]> }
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

export const isCircumference = (valueMm: number): boolean => fields.circumference.safeParse(valueMm).success;

export function readCircumference(text: string): Typed<number> {
  const parsed = parseLength(text);
  if (parsed.kind === 'empty') return { problem: { code: 'noCircumference' } };
  if (parsed.kind === 'invalid') return { problem: parsed.problem };
  const checked = check('circumference', parsed.valueMm);
  const valueMm = mm(parsed.valueMm).times(10).toNumber();
  return checked.problem && !parsed.hasUnit && isCircumference(valueMm)
    ? { problem: { code: 'maybeCentimetres', centimetres: parsed.valueMm, valueMm } }
    : checked;
}

/** An emptied reading is missing, not zero. */
export function readReading(text: string): Typed<number | null> {
  const parsed = parseLength(text);
  if (parsed.kind === 'empty') return { value: null };
  return parsed.kind === 'invalid' ? { problem: parsed.problem } : check('reading', parsed.valueMm);
}

export const isReading = (valueMm: number): boolean => fields.reading.safeParse(valueMm).success;
