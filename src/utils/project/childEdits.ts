import { v4 as newId } from 'uuid';
import { upsert } from '../collections';
import { copyName } from './copyName';
import { now, type Edit } from './edits';
import type { Colorway, Note, Project, SlotKey } from './schema';

// Edits of a project's colorways and notes.

type ChildList = 'colorways' | 'notes';

const STARTING_SLOTS: Colorway['slots'] = [
  { key: 'baseWrap', hex: '#27406B' },
  { key: 'markingThread', hex: '#C9A227' },
  { key: 'obi', hex: '#B23A22' },
  { key: 'accent1', hex: '#FAF6EE' },
  { key: 'accent2', hex: '#E8A0B4' },
  { key: 'accent3', hex: '#2F6B45' },
  { key: 'accent4', hex: '#7A4A9E' },
];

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

export const withSlot = (slots: Colorway['slots'], key: SlotKey, hex: string): Colorway['slots'] =>
  upsert(slots, { key }, () => ({ key, hex }));

export const setSlot = (id: string, key: SlotKey, hex: string): Edit =>
  editColorways((colorway) =>
    colorway.id === id ? { ...colorway, slots: withSlot(colorway.slots, key, hex) } : colorway,
  );

/** The copy stands right after its original, so that the two can be compared. */
export const duplicateColorway =
  (id: string, suffix: string): Edit =>
  (project) => {
    const names = project.colorways.map((colorway) => colorway.name);
    const copyOf = (colorway: Colorway): Colorway => ({
      ...colorway,
      id: newId(),
      name: copyName(colorway.name, suffix, names),
      chosen: false,
    });
    return {
      ...project,
      colorways: project.colorways.flatMap((colorway) =>
        colorway.id === id ? [colorway, copyOf(colorway)] : [colorway],
      ),
    };
  };

export const deleteChild =
  (list: ChildList, id: string): Edit =>
  (project) => ({ ...project, [list]: project[list].filter((child) => child.id !== id) });

/** Puts a deleted child back where it stood in `before`. A star given since then stays where it is. */
export const restoreChild =
  (list: ChildList, id: string, before: Project): Edit =>
  (project) => {
    const at = before[list].findIndex((child) => child.id === id);
    if (at < 0 || project[list].some((child) => child.id === id)) return project;
    const child = before[list][at];
    const losesStar = 'chosen' in child && project.colorways.some((colorway) => colorway.chosen);
    const restored = losesStar ? { ...child, chosen: false } : child;
    return { ...project, [list]: [...project[list].slice(0, at), restored, ...project[list].slice(at)] };
  };

/** Whether another window has rewritten the note since it was opened here, to something other than `text`. */
export const isNoteInConflict = (opened: Note, text: string, notes: readonly Note[]): boolean =>
  notes.some((note) => note.id === opened.id && note.text !== opened.text && note.text !== text);

/**
 * Adds a note, or rewrites the one that was `opened`. No text is lost to another window: a note
 * deleted there comes back, and one rewritten there is kept beside this.
 */
export const saveNote =
  (text: string, opened?: Note): Edit =>
  (project) => {
    if (text === opened?.text) return project;
    const updatedAt = now();
    const id = opened && !isNoteInConflict(opened, text, project.notes) ? opened.id : newId();
    const note = { id, text, createdAt: opened?.createdAt ?? updatedAt, updatedAt };
    return { ...project, notes: upsert(project.notes, { id }, () => note) };
  };
