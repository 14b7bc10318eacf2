import { useEffect } from 'react';
import { useShelf, useShelfState } from '../context/ShelfContext';
import { useToast } from '../context/ToastContext';

/** Offers Retry each time that storage cannot be listed. */
export function useStorageWarning(): void {
  const shelf = useShelf();
  const showToast = useToast();
  const failure = useShelfState((state) => state.status === 'unreadable' && state);
  useEffect(() => {
    if (!failure) return;
    showToast({ message: 'Storage could not be read.', action: { label: 'Retry', onPress: shelf.reload } });
    return () => showToast(null);
  }, [failure, shelf, showToast]);
}
