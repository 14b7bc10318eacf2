import { memoize } from '../collections';
import { c10 } from './c10';
import { c8 } from './c8';
import { ROW_KINDS, type AuditRow, type DivisionDef } from './definition';
import { simple } from './simple';

const DEFINITIONS = {
  S4: () => simple(4),
  S6: () => simple(6),
  S8: () => simple(8),
  S10: () => simple(10),
  S12: () => simple(12),
  S16: () => simple(16),
  C8: c8,
  C10: c10,
} satisfies Record<string, () => DivisionDef>;

export type DivisionCode = keyof typeof DEFINITIONS;
export const DIVISION_CODES = Object.keys(DEFINITIONS) as DivisionCode[];

export type Division = DivisionDef & { readonly code: DivisionCode };

const inOrderOfWork = (rows: readonly AuditRow[]): AuditRow[] =>
  ROW_KINDS.flatMap((kind) => rows.filter((row) => row.kind === kind));

/** The same object each time, so that pins and rows can be compared by identity. */
export const divisionOf = memoize((code: DivisionCode): Division => {
  if (!DIVISION_CODES.includes(code)) throw new RangeError(`Unknown division ${code}`);
  const definition = DEFINITIONS[code]();
  return { ...definition, code, rows: inOrderOfWork(definition.rows) };
});
