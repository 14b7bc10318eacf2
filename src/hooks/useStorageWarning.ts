import { useEffect } from 'react';
import { useProjectsState, useProjectStore } from '../context/ProjectsContext';
import { useToast } from '../context/ToastContext';
import { useWords } from '../context/WordsContext';

/** Offers Retry each time that storage cannot be listed. */
export function useStorageWarning(): void {
  const projectStore = useProjectStore();
  const showToast = useToast();
  const { t } = useWords();
  const failure = useProjectsState((state) => state.status === 'unreadable' && state);
  useEffect(() => {
    if (!failure) return;
    showToast({
      message: t('storage.failure.unreadable'),
      action: { label: t('storage.retry'), onPress: projectStore.reload },
    });
    return () => showToast(null);
  }, [failure, projectStore, showToast, t]);
}
