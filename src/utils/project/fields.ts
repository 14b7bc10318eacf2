import * as z from 'zod/mini';
import { characterCount } from '../text';
import { MAX_LENGTH_MM, MAX_NAME_CHARACTERS, MAX_NOTE_CHARACTERS, MIN_CIRCUMFERENCE_MM } from './limits';

/** What a field failed to be. It travels as the message of zod's issue. */
export type FieldRule =
  | 'object'
  | 'list'
  | 'flag'
  | 'oneOf'
  | 'identifier'
  | 'name'
  | 'noteText'
  | 'circumference'
  | 'reading'
  | 'index'
  | 'hex'
  | 'date';

const text = (rule: FieldRule, ...checks: z.core.$ZodCheck<string>[]): z.ZodMiniString<string> =>
  z.string(rule).check(...checks);

const number = (rule: FieldRule, ...checks: z.core.$ZodCheck<number>[]): z.ZodMiniNumber<number> =>
  z.number(rule).check(...checks);

/** zod's own limit counts an emoji or a rare kanji twice. */
const maxCharacters = (most: number): z.core.$ZodCheck<string> =>
  z.refine((value) => value.length <= most || (value.length <= 2 * most && characterCount(value) <= most));

export const oneOf = <const T extends z.core.util.Literal>(values: readonly T[]): z.ZodMiniLiteral<T> =>
  z.literal(values, 'oneOf');

export const objectOf = <Shape extends z.core.$ZodLooseShape>(shape: Shape): z.ZodMiniObject<Shape> =>
  z.object(shape, 'object');

export const listOf = <Item extends z.ZodMiniType>(item: Item): z.ZodMiniArray<Item> => z.array(item, 'list');

export const flag = z.boolean('flag');
export const identifier = text('identifier', z.minLength(1), z.maxLength(100));
export const name = text('name', z.minLength(1), maxCharacters(MAX_NAME_CHARACTERS));
export const noteText = text('noteText', maxCharacters(MAX_NOTE_CHARACTERS));
export const hex = text('hex', z.regex(/^#[\dA-F]{6}$/));
export const reading = number('reading', z.positive(), z.maximum(MAX_LENGTH_MM));
export const index = z.int('index').check(z.nonnegative());

export const circumference = number(
  'circumference',
  z.minimum(MIN_CIRCUMFERENCE_MM),
  z.maximum(MAX_LENGTH_MM),
  z.refine((value) => Number(value.toFixed(1)) === value),
);

/** In UTC with milliseconds, so that dates sort as text. */
export const date = z.iso.datetime({ precision: 3, error: 'date' });
