import { useEffect, useState } from 'react';
import { useProjectsState } from '../context/ProjectsContext';
import { useServices } from '../context/ServicesContext';

/** Whether there are projects in storage that the browser may erase. */
export function useIsAtRisk(): boolean {
  const { isStoragePersistent } = useServices();
  const hasProjects = useProjectsState((state) => state.projects.length > 0);
  const [isPersistent, setPersistent] = useState(true);
  // Asked again with the first project, since the browser may have agreed after launch.
  useEffect(() => void isStoragePersistent?.().then(setPersistent), [isStoragePersistent, hasProjects]);
  return hasProjects && !isPersistent;
}
