import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { loadCorrection, saveCorrection } from '../utils/storage/printerCorrection';
import type { Paper } from '../utils/strip/paper';
import { useAttempt } from './useAttempt';

export type PrinterCorrection = {
  readonly scale: number;
  readonly setScale: (scale: number) => Promise<void>;
};

export function usePrinterCorrection(paper: Paper): PrinterCorrection {
  const { store } = useServices();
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
  return {
    scale: scales[paper] ?? 1,
    setScale: async (scale) => {
      if (await attempt(saveCorrection(store, paper, scale)))
        setScales((known) => ({ ...known, [paper]: scale }));
    },
  };
}
