import { type Context, useContext } from 'react';

export function useProvided<T>(context: Context<T | null>, name: string): T {
  const value = useContext(context);
  if (value === null) throw new Error(`No ${name} provided above this component.`);

  return value;
}
