import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { loadLastExport } from '../utils/storage/lastExport';

export type LastExport = {
  /** Null for never, and undefined until storage has answered. */
  readonly exportedAt: string | null | undefined;
  readonly refresh: () => void;
};

export function useLastExport(): LastExport {
  const { store } = useServices();
  const [exportedAt, setExportedAt] = useState<string | null>();
  useEffect(() => void loadLastExport(store).then(setExportedAt), [store]);
  return { exportedAt, refresh: () => void loadLastExport(store).then(setExportedAt) };
}
