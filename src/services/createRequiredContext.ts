import { type Context, createContext, use } from 'react';

/** Creates a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(contextName: string): [Context<Value | undefined>, () => Value] {
  const RequiredContext = createContext<Value | undefined>(undefined);
  RequiredContext.displayName = contextName;

  function useRequiredContext(): Value {
    const value = use(RequiredContext);
    if (value === undefined) {
      throw new Error(`${contextName} has no provider above this component`);
    }
    return value;
  }
  return [RequiredContext, useRequiredContext];
}
