import { use, type Context } from "react";

/** Returns the value of `context`, and throws when no provider is mounted above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider`);
  return value;
}
