import { use, type Context } from 'react';

export function useProvided<T>(context: Context<T | null>): T {
  const value = use(context);
  if (!value) throw new Error('A context was read outside its provider');
  return value;
}
