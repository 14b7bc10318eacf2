import { useEffect, useState } from 'react';

type Loaded<Module> = { readonly module?: Module; readonly error?: unknown };

/** A module that loads on first use. React.lazy would hold its fallback on screen for 300 ms. */
export function useLazy<Module>(load: () => Promise<Module>): Loaded<Module> {
  const [loaded, setLoaded] = useState<Loaded<Module>>({});
  useEffect(() => {
    load().then(
      (module) => setLoaded({ module }),
      (error) => setLoaded({ error }),
    );
  }, [load]);
  return loaded;
}
