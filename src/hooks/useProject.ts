import { useCallback } from 'react';
import { useOpenProject } from '../context/OpenProjectContext';
import { useShelf } from '../context/ShelfContext';
import { divisionOf, type Division } from '../utils/geometry/division';
import type { Edit } from '../utils/project/edits';
import type { Project } from '../utils/project/schema';
import { useAttempt } from './useAttempt';

/** Resolves to whether the edit was saved. */
export type ApplyEdit = (edit: Edit) => Promise<boolean>;

export function useEdit(projectId: string): ApplyEdit {
  const shelf = useShelf();
  const attempt = useAttempt();
  return useCallback((edit) => attempt(shelf.edit(projectId, edit)), [attempt, shelf, projectId]);
}

/** The project that the hub has open. */
export function useProject(): { project: Project; division: Division; edit: ApplyEdit } {
  const project = useOpenProject();
  return { project, division: divisionOf(project.division), edit: useEdit(project.id) };
}
