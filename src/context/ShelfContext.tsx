import { useEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import type { Project } from '../utils/project/schema';
import { createShelf, type Shelf, type ShelfState } from '../utils/project/shelf';
import { requiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

const [ShelfContext, useShelf] = requiredContext<Shelf>('shelf');
export { useShelf };

/** Renders again only when the selected part changes. */
export function useShelfState<T>(select: (state: ShelfState) => T): T {
  const shelf = useShelf();
  return useSyncExternalStore(shelf.subscribe, () => select(shelf.getState()));
}

export const useStoredProject = (id: string | undefined): Project | undefined =>
  useShelfState((state) => state.projects.find((project) => project.id === id));

export function ShelfProvider({ children }: { children: ReactNode }): ReactElement {
  const { store } = useServices();
  const [shelf] = useState(() => createShelf(store));
  useEffect(() => {
    void shelf.reload();
    return shelf.watch();
  }, [shelf]);
  return <ShelfContext value={shelf}>{children}</ShelfContext>;
}
