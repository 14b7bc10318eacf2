import * as z from 'zod/mini';
import { ROW_KINDS, rowCount } from '../divisions/rows';
import { DIVISION_CODES, divisionOf } from '../divisions/division';
import { PAPERS } from '../strip/paper';
import * as fields from './fields';
import { MAP_MODES, SLOT_KEYS, STAGES } from './enums';

const listOf = <Shape extends z.core.$ZodLooseShape>(shape: Shape): z.ZodMiniArray<z.ZodMiniObject<Shape>> =>
  z.array(z.object(shape, 'an object in { }'), 'a list in [ ]');

// Children live inside their project, so only a backup spells out their projectId.
const projectShape = z.object(
  {
    id: fields.identifier,
    name: fields.name,
    division: fields.oneOf(DIVISION_CODES),
    circumferenceMm: fields.circumference,
    toleranceMm: fields.tolerance,
    stage: fields.oneOf(STAGES),
    archived: fields.flag,
    mapMode: fields.oneOf(MAP_MODES),
    paper: fields.oneOf(PAPERS),
    createdAt: fields.date,
    updatedAt: fields.date,
    measurements: listOf({
      id: fields.identifier,
      kind: fields.oneOf(ROW_KINDS),
      index: fields.index,
      valueMm: z.nullable(fields.reading),
      updatedAt: fields.date,
    }),
    pairs: listOf({ pairIndex: fields.index, confirmed: fields.flag }),
    checklist: listOf({ stepKey: fields.identifier, done: fields.flag }),
    colorways: listOf({
      id: fields.identifier,
      name: fields.name,
      chosen: fields.flag,
      slots: listOf({ key: fields.oneOf(SLOT_KEYS), hex: fields.hex }),
    }),
    notes: listOf({
      id: fields.identifier,
      text: fields.noteText,
      createdAt: fields.date,
      updatedAt: fields.date,
    }),
  },
  'an object in { }',
);

export type Project = z.output<typeof projectShape>;
export type Colorway = Project['colorways'][number];
export type SlotKey = Colorway['slots'][number]['key'];
export type Note = Project['notes'][number];
export type Stage = Project['stage'];
export type ProjectSettings = Pick<Project, 'name' | 'division' | 'circumferenceMm' | 'toleranceMm'>;

export type FieldPath = readonly PropertyKey[];
/** `allowed` completes "<field> must be …". */
export type Problem = { readonly path: FieldPath; readonly allowed: string };

function* repeats<T>(
  list: FieldPath,
  items: readonly T[],
  field: keyof T,
  keyOf = (item: T): unknown => item[field],
) {
  const seen = new Set<unknown>();
  for (const [at, item] of items.entries()) {
    if (seen.has(keyOf(item))) yield { path: [...list, at, field], allowed: 'used only once' };
    seen.add(keyOf(item));
  }
}

function* conflictsIn(project: Project): Generator<Problem> {
  const division = divisionOf(project.division);
  const below = (count: number, what: string): string =>
    count > 0
      ? `0 to ${count - 1} for the ${what} of ${division.code}`
      : `left out, as ${division.code} has no ${what}`;
  for (const [at, { kind, index }] of project.measurements.entries()) {
    const count = rowCount(division, kind);
    if (index >= count) yield { path: ['measurements', at, 'index'], allowed: below(count, `${kind} rows`) };
  }
  yield* repeats(['measurements'], project.measurements, 'index', (row) => row.kind + row.index);
  for (const [at, { pairIndex }] of project.pairs.entries()) {
    const count = division.oppositePairs.length;
    if (pairIndex >= count) yield { path: ['pairs', at, 'pairIndex'], allowed: below(count, 'pairs') };
  }
  yield* repeats(['pairs'], project.pairs, 'pairIndex');
  yield* repeats(['checklist'], project.checklist, 'stepKey');
  const firstChosen = project.colorways.findIndex((colorway) => colorway.chosen);
  for (const [at, { chosen, slots }] of project.colorways.entries()) {
    if (chosen && at > firstChosen)
      yield { path: ['colorways', at, 'chosen'], allowed: 'true for one colorway at most' };
    yield* repeats(['colorways', at, 'slots'], slots, 'key');
  }
}

/** The one check behind the form, storage and import. It gives the clean project or the first problem. */
export function checkProject(input: unknown): { project: Project } | { problem: Problem } {
  const parsed = projectShape.safeParse(input);
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    return { problem: { path, allowed: message } };
  }
  const [problem] = conflictsIn(parsed.data);
  return problem ? { problem } : { project: parsed.data };
}

export const pathName = (path: FieldPath): string =>
  path
    .map((part, at) => (typeof part === 'number' ? `[${part}]` : `${at > 0 ? '.' : ''}${String(part)}`))
    .join('');
