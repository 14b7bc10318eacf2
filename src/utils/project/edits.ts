import { v4 as newId } from 'uuid';
import type { RowKind } from '../divisions/definition';
import { firstCharacters } from '../text';
import { MAX_NAME_CHARACTERS } from './limits';
import type { Colorway, Project, ProjectSettings, SlotKey } from './schema';

/** An edit is applied to the project as it is stored at that moment, so it never undoes another. */
export type Edit = (project: Project) => Project;

const COPY_SUFFIX = ' copy';
const STARTING_SLOTS: Colorway['slots'] = [
  { key: 'baseWrap', hex: '#27406B' },
  { key: 'markingThread', hex: '#C9A227' },
  { key: 'obi', hex: '#B23A22' },
  { key: 'accent1', hex: '#FAF6EE' },
  { key: 'accent2', hex: '#E8A0B4' },
  { key: 'accent3', hex: '#2F6B45' },
  { key: 'accent4', hex: '#7A4A9E' },
];

export const now = (): string => new Date().toISOString();

const changing = <T>(items: readonly T[], isTarget: (item: T) => boolean, change: Partial<T>): T[] =>
  items.map((item) => (isTarget(item) ? { ...item, ...change } : item));

/** Changes the item that has the fields of `key`, or adds it. */
function upsert<T extends Key & Change, Key extends object, Change extends object>(
  items: readonly T[],
  key: Key,
  change: Change,
  create: (fields: Key & Change) => T,
): T[] {
  const isTarget = (item: T): boolean =>
    Object.entries(key).every(([field, value]) => item[field as keyof T] === value);
  return items.some(isTarget)
    ? changing(items, isTarget, change as Partial<T>)
    : [...items, create({ ...key, ...change })];
}

const asIs = <T>(item: T): T => item;

export function createProject(settings: ProjectSettings): Project {
  const createdAt = now();
  return {
    id: newId(),
    ...settings,
    stage: 'Wrapped',
    archived: false,
    mapMode: 'final',
    paper: 'a4',
    createdAt,
    updatedAt: createdAt,
    measurements: [],
    pairs: [],
    checklist: [],
    colorways: [],
    notes: [],
  };
}

export const clearAudit: Edit = (project) => ({ ...project, measurements: [], pairs: [] });

/** Gives the project and each of its children the id that `idFor` makes of its present one. */
export function withIds(project: Project, idFor: (id: string) => string): Project {
  const renamed = <T extends { id: string }>(item: T): T => ({ ...item, id: idFor(item.id) });
  return {
    ...renamed(project),
    measurements: project.measurements.map(renamed),
    colorways: project.colorways.map(renamed),
    notes: project.notes.map(renamed),
  };
}

export function duplicateProject(project: Project): Project {
  const name =
    firstCharacters(project.name, MAX_NAME_CHARACTERS - COPY_SUFFIX.length).trimEnd() + COPY_SUFFIX;
  const createdAt = now();
  return {
    ...withIds(clearAudit(project), () => newId()),
    name,
    stage: 'Wrapped',
    createdAt,
    updatedAt: createdAt,
  };
}

export const setFields =
  (fields: Partial<ProjectSettings & Pick<Project, 'stage' | 'archived' | 'mapMode' | 'paper'>>): Edit =>
  (project) => {
    const changed = { ...project, ...fields };
    return changed.division === project.division ? changed : { ...clearAudit(changed), checklist: [] };
  };

export const setReading =
  (kind: RowKind, index: number, valueMm: number | null): Edit =>
  (project) => ({
    ...project,
    measurements: upsert(project.measurements, { kind, index }, { valueMm, updatedAt: now() }, (fields) => ({
      id: newId(),
      ...fields,
    })),
  });

export const setPair =
  (pairIndex: number, confirmed: boolean): Edit =>
  (project) => ({ ...project, pairs: upsert(project.pairs, { pairIndex }, { confirmed }, asIs) });

export const setStep =
  (stepKey: string, done: boolean): Edit =>
  (project) => ({ ...project, checklist: upsert(project.checklist, { stepKey }, { done }, asIs) });

export const addColorway =
  (name: string): Edit =>
  (project) => ({
    ...project,
    colorways: [...project.colorways, { id: newId(), name, chosen: false, slots: STARTING_SLOTS }],
  });

const editColorways =
  (change: (colorway: Colorway) => Colorway): Edit =>
  (project) => ({ ...project, colorways: project.colorways.map(change) });

export const renameColorway = (id: string, name: string): Edit =>
  editColorways((colorway) => (colorway.id === id ? { ...colorway, name } : colorway));

/** Stars one colorway, or with null none. */
export const chooseColorway = (id: string | null): Edit =>
  editColorways((colorway) => ({ ...colorway, chosen: colorway.id === id }));

export const setSlot = (id: string, key: SlotKey, hex: string): Edit =>
  editColorways((colorway) =>
    colorway.id === id ? { ...colorway, slots: upsert(colorway.slots, { key }, { hex }, asIs) } : colorway,
  );

export const deleteChild =
  (list: 'colorways' | 'notes', id: string): Edit =>
  (project) => ({ ...project, [list]: project[list].filter((child) => child.id !== id) });

/** Adds a note or rewrites one. A note deleted meanwhile in another window comes back, so no text is lost. */
export const saveNote =
  (text: string, id: string = newId()): Edit =>
  (project) => {
    const updatedAt = now();
    const notes = upsert(project.notes, { id }, { text, updatedAt }, (fields) => ({
      ...fields,
      createdAt: updatedAt,
    }));
    return { ...project, notes };
  };
