import { useEffect, useState } from 'react';

/** State that goes back to `null` once it has held one value for `lifeMs`. */
export function useBriefState<T>(lifeMs: number) {
  const [value, setValue] = useState<T | null>(null);
  useEffect(() => {
    if (value === null) return;
    const timer = setTimeout(() => setValue(null), lifeMs);
    return () => clearTimeout(timer);
  }, [value, lifeMs]);
  return [value, setValue] as const;
}
