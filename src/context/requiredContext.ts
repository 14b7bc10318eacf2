import { createContext, useContext, type Context } from 'react';

/** A context with no default, and the hook that reads it. */
export function requiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useRequired(): T {
    const value = useContext(context);
    if (value === null) throw new Error(`No ${name} provider`);
    return value;
  }
  return [context, useRequired];
}
