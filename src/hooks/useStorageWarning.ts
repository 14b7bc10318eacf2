import { useEffect } from 'react';
import { useProjectStore, useProjectsState } from '../context/ProjectsContext';
import { useToast } from '../context/ToastContext';

/** Offers Retry each time that storage cannot be listed. */
export function useStorageWarning(): void {
  const projectStore = useProjectStore();
  const showToast = useToast();
  const failure = useProjectsState((state) => state.status === 'unreadable' && state);
  useEffect(() => {
    if (!failure) return;
    showToast({
      message: 'Storage could not be read.',
      action: { label: 'Retry', onPress: projectStore.reload },
    });
    return () => showToast(null);
  }, [failure, projectStore, showToast]);
}
