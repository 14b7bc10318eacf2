import { useProjectsState } from '../context/ProjectsContext';

/** Whether storage holds, or may hold, projects that the list cannot show. It must not then look empty. */
export const useHasHiddenData = (): boolean =>
  useProjectsState(
    ({ status, damaged, newer, strays }) =>
      status === 'unreadable' || damaged.length + newer.length + strays.length > 0,
  );
