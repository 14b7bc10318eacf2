import { useCallback } from 'react';
import { useToast } from '../context/ToastContext';
import { messageOf } from '../utils/text';

export type Attempt = (write: Promise<unknown>) => Promise<boolean>;

/** Waits for a write, and tells the maker if it failed. */
export function useAttempt(): Attempt {
  const showToast = useToast();
  return useCallback(
    (write) =>
      write.then(
        () => true,
        (error) => {
          showToast({ message: `Not saved. ${messageOf(error)}` });
          return false;
        },
      ),
    [showToast],
  );
}
