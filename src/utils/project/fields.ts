import * as z from 'zod/mini';
import { parseLength } from '../length/parseLength';
import { characterCount } from '../text';
import {
  MAX_LENGTH_MM,
  MAX_NAME_CHARACTERS,
  MAX_NOTE_CHARACTERS,
  MIN_CIRCUMFERENCE_MM,
  TOLERANCES_MM,
} from './limits';

// The rule for each kind of field. Every message completes "<field> must be …".

/** `read` gives the clean value, or undefined to refuse it. */
const field = <T>(allowed: string, read: (input: unknown) => T | undefined): z.ZodMiniType<T> =>
  z.transform((input: unknown, context) => {
    const value = read(input);
    if (value === undefined) context.issues.push({ code: 'custom', message: allowed, input });
    return value as T;
  });

const text = <T>(allowed: string, read: (input: string) => T | undefined): z.ZodMiniType<T> =>
  field(allowed, (input) => (typeof input === 'string' ? read(input) : undefined));

/** A number in quotes counts as the number. */
function numberOf(input: unknown): unknown {
  const parsed = typeof input === 'string' ? parseLength(input) : null;
  return parsed?.kind === 'length' ? parsed.valueMm : input;
}

export const number = (allowed: string, isAllowed: (value: number) => boolean): z.ZodMiniType<number> =>
  field(allowed, (input) => {
    const value = numberOf(input);
    return typeof value === 'number' && isAllowed(value) ? value : undefined;
  });

export function oneOf<T extends string>(values: readonly T[]): z.ZodMiniType<T> {
  const byLowerCase = new Map(values.map((value) => [value.toLowerCase(), value]));
  const allowed = values.length === 1 ? `"${values[0]}"` : `one of ${values.join(', ')}`;
  return text(allowed, (input) => byLowerCase.get(input.trim().toLowerCase()));
}

export const flag = z.boolean('true or false');

export const identifier = text('text of 1 to 100 characters', (input) =>
  input.length > 0 && input.length <= 100 ? input : undefined,
);

export const name = text(`1 to ${MAX_NAME_CHARACTERS} characters long`, (input) => {
  const count = characterCount(input.trim());
  return count >= 1 && count <= MAX_NAME_CHARACTERS ? input.trim() : undefined;
});

export const noteText = text(`text of at most ${MAX_NOTE_CHARACTERS} characters`, (input) =>
  input.length <= MAX_NOTE_CHARACTERS || characterCount(input) <= MAX_NOTE_CHARACTERS ? input : undefined,
);

export const circumference = number(
  `${MIN_CIRCUMFERENCE_MM} to ${MAX_LENGTH_MM} mm, with at most one decimal`,
  (value) => value >= MIN_CIRCUMFERENCE_MM && value <= MAX_LENGTH_MM && Number(value.toFixed(1)) === value,
);

export const reading = number(
  `above 0 and at most ${MAX_LENGTH_MM} mm`,
  (value) => value > 0 && value <= MAX_LENGTH_MM,
);

export const tolerance = number(`one of ${TOLERANCES_MM.join(', ')}`, (value) =>
  TOLERANCES_MM.some((allowed) => allowed === value),
);

export const index = number('a whole number from 0', (value) => Number.isInteger(value) && value >= 0);

export const hex = text('a colour such as #1F2F54', (input) => {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(input.trim().normalize('NFKC'))?.[1];
  return digits && `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toUpperCase();
});

const ISO_DATE = new RegExp(
  `${z.regexes.date.source.slice(0, -1)}[T ]\\d\\d:\\d\\d(:\\d\\d(\\.\\d+)?)?(Z|[+-]\\d\\d:?\\d\\d)$`,
);
const STORED_DATE = /T[\d:]{8}\.\d{3}Z$/;

/** Kept in UTC with milliseconds, so that dates sort as text. Without a zone a time is ambiguous. */
export const date = text('an ISO date and time with a zone, such as 2027-01-03T09:30:00Z', (input) => {
  const time = ISO_DATE.test(input)
    ? Date.parse(input.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
    : NaN;
  if (Number.isNaN(time)) return undefined;
  return STORED_DATE.test(input) ? input : new Date(time).toISOString();
});
