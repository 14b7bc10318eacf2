import { useRef } from 'react';
import { useToast } from '../context/ToastContext';
import { useWords } from '../context/WordsContext';
import type { Outcome } from '../utils/services';
import { describeFailure } from '../utils/words/failure';

/** Without an `unavailableMessage` it says that sharing is unavailable. */
export type HandOff = (open: () => Promise<Outcome>, unavailableMessage?: string) => Promise<Outcome>;

/** Opens one system dialog at a time. A cancel says nothing. */
export function useHandOff(): HandOff {
  const showToast = useToast();
  const words = useWords();
  const isOpen = useRef(false);

  return async (open, unavailableMessage) => {
    if (isOpen.current) return 'cancelled';
    isOpen.current = true;
    const outcome = await Promise.resolve()
      .then(open)
      .then(
        (result) => {
          if (result === 'unavailable')
            showToast({ message: unavailableMessage ?? words.t('common.sharingUnavailable') });
          return result;
        },
        (error): Outcome => {
          showToast({ message: words.t('common.didNotWork', { reason: describeFailure(error, words) }) });
          return 'unavailable';
        },
      );
    isOpen.current = false;
    return outcome;
  };
}
