import { useServices } from '../context/ServicesContext';
import { loadStartingPaper } from '../utils/storage/startingPaper';
import type { Paper } from '../utils/strip/paper';

/** Gives the paper for a new project. It never rejects. */
export function useStartingPaper(): () => Promise<Paper> {
  const { store, region } = useServices();
  return () => loadStartingPaper(store, region);
}
