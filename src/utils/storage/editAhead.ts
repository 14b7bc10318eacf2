import { shallow } from 'zustand/vanilla/shallow';
import type { Edit } from '../project/edits';
import type { Project } from '../project/schema';
import type { Repository } from './repository';

export type EditProject = (id: string, edit: Edit) => Promise<void>;

type Memory = {
  readonly get: (id: string) => Project | undefined;
  readonly put: (project: Project) => void;
};

/** The edits of one project that are on their way to storage, and what storage held after the last that arrived. */
type Unsaved = { count: number; stored: Project | undefined };

const differOnlyInTime = (a: Project, b: Project): boolean => shallow(a, { ...b, updatedAt: a.updatedAt });

/**
 * Shows an edit at once and writes it after. When a project's last write has ended, memory again holds
 * what storage holds, so a failed edit is undone and any others stand.
 */
export function createEditAhead(update: Repository['update'], memory: Memory): EditProject {
  const unsavedById = new Map<string, Unsaved>();
  return async (id, edit) => {
    const before = memory.get(id);
    const after = before && edit(before);
    const unsaved = unsavedById.get(id) ?? { count: 0, stored: before };
    unsavedById.set(id, unsaved);
    unsaved.count++;
    if (after && !shallow(after, before)) memory.put(after);
    try {
      // An edit may make ids, so it runs again only if another window, or a failure, has come between.
      unsaved.stored = await update(id, (stored) =>
        after && differOnlyInTime(stored, before) ? { ...after, updatedAt: stored.updatedAt } : edit(stored),
      );
    } finally {
      if (--unsaved.count === 0) {
        unsavedById.delete(id);
        if (unsaved.stored && memory.get(id)) memory.put(unsaved.stored);
      }
    }
  };
}
