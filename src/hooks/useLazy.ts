import { useEffect, useState } from 'react';

type Load<Module> = () => Promise<Module>;
type Loaded<Module> = { readonly module?: Module; readonly error?: unknown };

const ready = new WeakMap<Load<unknown>, Loaded<unknown>>();

/** Loads a module, so that `useLazy` has it from its first render. */
export function preload<Module>(load: Load<Module>): Promise<Loaded<Module>> {
  return load().then(
    (module) => {
      if (!ready.has(load)) ready.set(load, { module });
      return ready.get(load) as Loaded<Module>;
    },
    (error) => ({ error }),
  );
}

/** A module that loads on first use. React.lazy would hold its fallback on screen for 300 ms. */
export function useLazy<Module>(load: Load<Module>): Loaded<Module> {
  const [loaded, setLoaded] = useState(() => (ready.get(load) ?? {}) as Loaded<Module>);
  useEffect(() => void preload(load).then(setLoaded), [load]);
  return loaded;
}
