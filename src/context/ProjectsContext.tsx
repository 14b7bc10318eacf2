import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Project } from '../utils/project/schema';
import { createProjectStore, type ProjectsState, type ProjectStore } from '../utils/storage/projectStore';
import { requiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

const [ProjectsContext, useProjectStore] = requiredContext<ProjectStore>('projectStore');
export { useProjectStore };

/** Renders again only when the selected part changes. */
export function useProjectsState<T>(select: (state: ProjectsState) => T): T {
  return useStore(useProjectStore(), select);
}

export const useStoredProject = (id: string | undefined): Project | undefined =>
  useProjectsState((state) => state.projects.find((project) => project.id === id));

export function ProjectsProvider({ children }: { children: ReactNode }): ReactElement {
  const { store } = useServices();
  const [projectStore] = useState(() => createProjectStore(store));
  useEffect(() => projectStore.start(), [projectStore]);
  return <ProjectsContext value={projectStore}>{children}</ProjectsContext>;
}
