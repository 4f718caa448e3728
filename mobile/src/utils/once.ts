/** Calls `make` when its value is first asked for, and never again. */
export function once<T extends object>(make: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= make());
}
