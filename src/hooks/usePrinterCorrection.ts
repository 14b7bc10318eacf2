import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useWords } from '../context/WordsContext';
import { loadCorrection, saveCorrection } from '../utils/storage/printerCorrection';
import { formatScale } from '../utils/strip/correction';
import type { Paper } from '../utils/strip/paper';
import { useAttempt } from './useAttempt';

export type PrinterCorrection = {
  readonly scale: number;
  /** Resolves to whether it was saved. */
  readonly setScale: (scale: number) => Promise<boolean>;
};

export function usePrinterCorrection(paper: Paper): PrinterCorrection {
  const { store } = useServices();
  const { t } = useWords();
  const attempt = useAttempt();
  const [scales, setScales] = useState<Partial<Record<Paper, number>>>({});
  useEffect(() => {
    // If it cannot be read, the sheet stays true size and the notice shows no correction.
    const load = (): void =>
      void loadCorrection(store, paper).then(
        (scale) =>
          setScales((known) => ((known[paper] ?? 1) === scale ? known : { ...known, [paper]: scale })),
        () => undefined,
      );
    load();
    return store.watch?.(load);
  }, [store, paper]);

  const present = scales[paper] ?? 1;
  async function save(scale: number): Promise<void> {
    await saveCorrection(store, paper, scale);
    setScales((known) => ({ ...known, [paper]: scale }));
  }
  return {
    scale: present,
    setScale: (scale) =>
      attempt(save(scale), {
        message:
          scale === 1 ? t('strip.notice.removed') : t('strip.notice.saved', { percent: formatScale(scale) }),
        undo: () => save(present),
      }),
  };
}
