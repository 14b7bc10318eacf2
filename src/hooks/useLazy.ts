import { useEffect, useState } from 'react';

/** A module that loads on first use. It is null until then, and stays so if loading fails. */
export function useLazy<Module extends object>(load: () => Promise<Module>): Module | null {
  const [module, setModule] = useState<Module | null>(null);
  useEffect(() => void load().then(setModule, () => undefined), [load]);
  return module;
}
