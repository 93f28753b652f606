import { useContext, type Context } from 'react';

/** Throws when the value of context is null, its default outside the provider. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`component has no ${providerName} ancestor`);
  }
  return value;
}
