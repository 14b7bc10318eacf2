import * as z from 'zod/mini';
import { ROW_KINDS } from '../divisions/definition';
import { DIVISION_CODES } from '../divisions/table';
import { parseLength } from '../length/parseLength';
import { MAP_MODES, SLOT_KEYS, STAGES } from '../project/enums';
import { readHex } from '../project/typedInput';
import { PAPERS } from '../strip/paper';
import { BACKUP_FORMAT } from './backupFormat';

// A backup is edited by hand. This rewrites what has only one meaning, and leaves the rest for the schema to refuse.

type Tidy = (text: string) => unknown;

/** A Japanese keyboard types C10 as Ｃ１０. */
const plain = (text: string): string => text.normalize('NFKC').trim().toLowerCase();

const anyCaseOf =
  (values: readonly string[]): Tidy =>
  (text) =>
    values.find((value) => value.toLowerCase() === plain(text));

const wholeNumber: Tidy = (text) => (/^\d+$/.test(plain(text)) ? Number(plain(text)) : undefined);

const length: Tidy = (text) => {
  const parsed = parseLength(text);
  return parsed.kind === 'length' ? parsed.valueMm : undefined;
};

const hex: Tidy = (text) => {
  const typed = readHex(text);
  return typed.problem ? undefined : typed.value;
};

/** Without a zone a time is ambiguous. */
const ZONED_DATE = new RegExp(
  `${z.regexes.date.source.slice(0, -1)}[T ]\\d\\d:\\d\\d(:\\d\\d(\\.\\d+)?)?(Z|[+-]\\d\\d:?\\d\\d)$`,
);

const date: Tidy = (text) =>
  ZONED_DATE.test(text)
    ? new Date(text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')).toJSON()
    : undefined;

const BY_FIELD = new Map<string, Tidy>(
  Object.entries({
    format: anyCaseOf([BACKUP_FORMAT]),
    version: wholeNumber,
    exportedAt: date,
    name: (text: string) => text.trim(),
    division: anyCaseOf(DIVISION_CODES),
    circumferenceMm: length,
    toleranceMm: length,
    stage: anyCaseOf(STAGES),
    mapMode: anyCaseOf(MAP_MODES),
    mapWrap: wholeNumber,
    paper: anyCaseOf(PAPERS),
    createdAt: date,
    updatedAt: date,
    kind: anyCaseOf(ROW_KINDS),
    index: wholeNumber,
    valueMm: length,
    pairIndex: wholeNumber,
    key: anyCaseOf(SLOT_KEYS),
    hex,
  }),
);

/** Looks `depth` objects or lists deep and no further, so that no nesting can exhaust the stack. */
export function tidied(value: unknown, depth: number, field = ''): unknown {
  if (typeof value === 'string') return BY_FIELD.get(field)?.(value) ?? value;
  if (typeof value !== 'object' || value === null || depth === 0) return value;
  if (Array.isArray(value)) return value.map((item) => tidied(item, depth - 1));
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, tidied(item, depth - 1, key)]));
}
