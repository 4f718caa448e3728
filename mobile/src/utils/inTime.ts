/** `null` if the answer fails, or takes longer than `waitMs`. */
export function inTime<T>(answer: Promise<T>, waitMs: number): Promise<T | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), waitMs);
    void answer.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}
