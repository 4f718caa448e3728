/** An error whose message is written for the user. */
export class Refusal extends Error {}

/** A refusal's own words, or `fallback` for any other failure. */
export const explain = (error: unknown, fallback: string): string =>
  error instanceof Refusal ? error.message : fallback;
