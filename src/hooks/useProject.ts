import { useShallow } from 'zustand/react/shallow';
import { useOpenProjectId } from '../context/OpenProjectContext';
import { useProjectsState, useProjectStore } from '../context/ProjectsContext';
import { divisionOf, type Division } from '../utils/divisions/table';
import type { Edit } from '../utils/project/edits';
import type { Project } from '../utils/project/schema';
import type { ProjectsState } from '../utils/storage/projectStore';
import { useAttempt } from './useAttempt';

/** What to say once an edit is saved. `undo` makes, from the project as it was, the edit that takes it back. */
export type EditReceipt = { readonly message: string; readonly undo?: (before: Project) => Edit };

/** Resolves to whether the edit was saved. */
export type ApplyEdit = (edit: Edit, receipt?: EditReceipt) => Promise<boolean>;

export function useEdit(projectId: string): ApplyEdit {
  const projectStore = useProjectStore();
  const attempt = useAttempt();
  return (edit, receipt) => {
    const undoing: { edit?: Edit } = {};
    const write = projectStore.edit(projectId, (before) => {
      undoing.edit = receipt?.undo?.(before);
      return edit(before);
    });
    const undo = (): Promise<void> => projectStore.edit(projectId, undoing.edit as Edit);
    return attempt(write, receipt && { message: receipt.message, undo: receipt.undo && undo });
  };
}

const projectIn = ({ projects }: ProjectsState, id: string): Project =>
  projects.find((project) => project.id === id) as Project;

/** One part of the project that the hub has open. It renders again only when that part changes. */
export function useOpenProject<T>(select: (project: Project) => T): T {
  const id = useOpenProjectId();
  return useProjectsState(useShallow((state) => select(projectIn(state, id))));
}

/** For a handler that needs the project as it is at that moment. It causes no render. */
export function useOpenProjectReader(): () => Project {
  const projectStore = useProjectStore();
  const id = useOpenProjectId();
  return () => projectIn(projectStore.getState(), id);
}

export const useDivision = (): Division => divisionOf(useOpenProject((project) => project.division));

export const useOpenEdit = (): ApplyEdit => useEdit(useOpenProjectId());
