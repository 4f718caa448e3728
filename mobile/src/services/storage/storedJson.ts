import type { ZodType } from 'zod';

/** A remembered value, or `null` if there is none or it does not fit its schema, so that the default applies. */
export const parseRemembered = <T>(text: string | null | undefined, schema: ZodType<T>): T | null =>
  schema.safeParse(JSON.parse(text ?? 'null')).data ?? null;
