import type * as z from 'zod/mini';
import { ROW_KINDS, type RowKind } from '../divisions/definition';
import { rowsOfKind } from '../divisions/rows';
import { divisionOf, type DivisionCode } from '../divisions/table';
import type { FieldRule } from './fields';
import { projectSchema, type Project } from './schema';

export type FieldPath = readonly PropertyKey[];

export type Violation = { readonly path: FieldPath } & (
  | { readonly rule: Exclude<FieldRule, 'oneOf'> | 'usedOnce' | 'oneChosen' }
  | { readonly rule: 'oneOf'; readonly values: readonly unknown[] }
  | {
      readonly rule: 'below';
      readonly count: number;
      readonly of: RowKind | 'pair';
      readonly division: DivisionCode;
    }
  | { readonly rule: 'ownerId'; readonly id: string }
);

export function firstViolation({ issues: [issue] }: z.core.$ZodError): Violation {
  const { path } = issue;
  return issue.code === 'invalid_value'
    ? { path, rule: 'oneOf', values: issue.values }
    : { path, rule: issue.message as Exclude<FieldRule, 'oneOf'> };
}

function* repeats<T>(
  list: FieldPath,
  items: readonly T[],
  field: keyof T,
  keyOf = (item: T): unknown => item[field],
): Generator<Violation> {
  const seen = new Set<unknown>();
  for (const [at, item] of items.entries()) {
    if (seen.has(keyOf(item))) yield { path: [...list, at, field], rule: 'usedOnce' };
    seen.add(keyOf(item));
  }
}

function* conflictsIn(project: Project): Generator<Violation> {
  const division = divisionOf(project.division);
  const rowCounts = Object.fromEntries(ROW_KINDS.map((kind) => [kind, rowsOfKind(division, kind).length]));
  const below = { rule: 'below', division: project.division } as const;
  for (const [at, { kind, index }] of project.measurements.entries()) {
    const count = rowCounts[kind];
    if (index >= count) yield { ...below, path: ['measurements', at, 'index'], count, of: kind };
  }
  yield* repeats(['measurements'], project.measurements, 'index', (row) => row.kind + row.index);
  for (const [at, { pairIndex }] of project.pairs.entries()) {
    const count = division.oppositePairs.length;
    if (pairIndex >= count) yield { ...below, path: ['pairs', at, 'pairIndex'], count, of: 'pair' };
  }
  yield* repeats(['pairs'], project.pairs, 'pairIndex');
  yield* repeats(['checklist'], project.checklist, 'stepKey');
  const firstChosen = project.colorways.findIndex((colorway) => colorway.chosen);
  for (const [at, { chosen, slots }] of project.colorways.entries()) {
    if (chosen && at > firstChosen) yield { path: ['colorways', at, 'chosen'], rule: 'oneChosen' };
    yield* repeats(['colorways', at, 'slots'], slots, 'key');
  }
}

/** The one check behind storage and import. It gives the project without unknown keys, or its first fault. */
export function checkProject(input: unknown): { project: Project } | { violation: Violation } {
  const parsed = projectSchema.safeParse(input);
  if (!parsed.success) return { violation: firstViolation(parsed.error) };
  const [violation] = conflictsIn(parsed.data);
  return violation ? { violation } : { project: parsed.data };
}

export const valueAt = (source: unknown, path: FieldPath): unknown =>
  path.reduce((value, part) => (value as Record<PropertyKey, unknown> | null)?.[part], source);

export const pathName = (path: FieldPath): string =>
  path
    .map((part, at) => (typeof part === 'number' ? `[${part}]` : `${at > 0 ? '.' : ''}${String(part)}`))
    .join('');
