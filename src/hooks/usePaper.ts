import { useServices } from '../context/ServicesContext';
import { setFields } from '../utils/project/edits';
import { rememberPaper } from '../utils/storage/startingPaper';
import type { Paper } from '../utils/strip/paper';
import { useOpenEdit, useOpenProject } from './useProject';

/** The open project's paper. A choice also becomes the paper of the next new project. */
export function usePaper(): readonly [Paper, (paper: Paper) => Promise<void>] {
  const { store } = useServices();
  const edit = useOpenEdit();
  async function choose(paper: Paper): Promise<void> {
    // The project has its paper either way, and a new one can fall back on the region's.
    if (await edit(setFields({ paper }))) await rememberPaper(store, paper).catch(() => undefined);
  }
  return [useOpenProject((project) => project.paper), choose];
}
