import { useToast } from '../context/ToastContext';
import { useWords } from '../context/WordsContext';
import { describeFailure } from '../utils/words/failure';

/** What to say once a write has succeeded, and the write that takes it back. */
export type Receipt = { readonly message: string; readonly undo?: () => Promise<unknown> };

export type Attempt = (write: Promise<unknown>, receipt?: Receipt) => Promise<boolean>;

/** Waits for a write and tells the maker how it went. Resolves to whether it was saved. */
export function useAttempt(): Attempt {
  const showToast = useToast();
  const words = useWords();
  const { t } = words;

  function fail(error: unknown): false {
    showToast({ message: t('common.notSaved', { reason: describeFailure(error, words) }) });
    return false;
  }

  function succeed(receipt?: Receipt): true {
    if (!receipt) return true;
    const { message, undo } = receipt;
    showToast({
      message,
      action: undo && { label: t('common.undo'), onPress: () => void undo().catch(fail) },
    });
    return true;
  }

  return (write, receipt) => write.then(() => succeed(receipt), fail);
}
