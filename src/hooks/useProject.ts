import { useCallback } from 'react';
import { useOpenProject } from '../context/OpenProjectContext';
import { useProjectStore } from '../context/ProjectsContext';
import { divisionOf, type Division } from '../utils/divisions/division';
import type { Edit } from '../utils/project/edits';
import type { Project } from '../utils/project/schema';
import { useAttempt } from './useAttempt';

/** Resolves to whether the edit was saved. */
export type ApplyEdit = (edit: Edit) => Promise<boolean>;

export function useEdit(projectId: string): ApplyEdit {
  const projectStore = useProjectStore();
  const attempt = useAttempt();
  return useCallback(
    (edit) => attempt(projectStore.edit(projectId, edit)),
    [attempt, projectStore, projectId],
  );
}

/** The project that the hub has open. */
export function useProject(): { project: Project; division: Division; edit: ApplyEdit } {
  const project = useOpenProject();
  return { project, division: divisionOf(project.division), edit: useEdit(project.id) };
}
