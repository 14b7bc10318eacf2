import type * as z from 'zod/mini';
import { mm } from '../length/decimal';
import { parseLength } from '../length/parseLength';
import * as fields from './fields';

export type Typed<T> = { readonly value: T; readonly error?: undefined } | { readonly error: string };

function check<T>(label: string, schema: z.ZodMiniType<T>, input: unknown): Typed<T> {
  const parsed = schema.safeParse(input);
  return parsed.success
    ? { value: parsed.data }
    : { error: `${label} must be ${parsed.error.issues[0].message}.` };
}

export const readName = (text: string): Typed<string> => check('The name', fields.name, text);

export const readHex = (text: string): Typed<string> => check('This', fields.hex, text);

export const readNote = (text: string): Typed<string> =>
  text.trim() === '' ? { error: 'Write something first.' } : check('A note', fields.noteText, text);

export function readCircumference(text: string): Typed<number> {
  const parsed = parseLength(text);
  if (parsed.kind === 'empty') return { error: 'Enter the length around the ball.' };
  if (parsed.kind === 'invalid') return { error: parsed.message };
  const checked = check('The circumference', fields.circumference, parsed.valueMm);
  const asCentimetres = mm(parsed.valueMm).times(10).toNumber();
  if (checked.error && !parsed.hasUnit && fields.circumference.safeParse(asCentimetres).success) {
    return { error: `Did you mean ${parsed.valueMm} cm (${asCentimetres} mm)?` };
  }
  return checked;
}

/** An emptied reading is missing, not zero. */
export function readReading(text: string): Typed<number | null> {
  const parsed = parseLength(text);
  if (parsed.kind === 'empty') return { value: null };
  return parsed.kind === 'invalid'
    ? { error: parsed.message }
    : check('A reading', fields.reading, parsed.valueMm);
}

export const isCircumference = (valueMm: number): boolean => fields.circumference.safeParse(valueMm).success;
