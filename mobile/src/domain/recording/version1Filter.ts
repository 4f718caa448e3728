import { z } from 'zod';
import { startWindow, type FixWindow } from './fixWindow';
import { heldFixSchema } from './heldFix';

const fixSchema = heldFixSchema.omit({ elapsedS: true, missed: true });
const pointAsFixSchema = fixSchema
  .omit({ speedMs: true })
  .extend({ t: z.iso.datetime() })
  .transform((point) => ({ ...point, t: Date.parse(point.t), speedMs: null }));

/** What version 0.1 stored with a walk. Each of its three stages could be holding fixes back. */
const filterSchema = z.object({
  seenMs: z.number(),
  weakFixes: z.number(),
  jumps: z.object({ held: z.array(fixSchema) }),
  smoothing: z.object({ window: z.array(fixSchema), waiting: z.number() }),
  spacing: z.object({ last: pointAsFixSchema.nullable(), broken: z.boolean(), lingering: z.array(pointAsFixSchema) }),
});

/** The window that carries on a walk stored by version 0.1, with the fixes that had not yet become points. */
export function windowFromVersion1(filter: unknown): FixWindow {
  const { seenMs, weakFixes, jumps, smoothing, spacing } = filterSchema.parse(filter);
  const settled = spacing.last && !spacing.broken ? [spacing.last] : [];
  const waiting = smoothing.window.slice(smoothing.window.length - smoothing.waiting);
  const fixes = [...settled, ...spacing.lingering, ...waiting, ...jumps.held];
  return {
    ...startWindow(seenMs + 1, spacing.last),
    missed: weakFixes,
    fixes: fixes.map((fix, i) => ({ ...fix, elapsedS: (fix.t - (fixes[i - 1] ?? fix).t) / 1000, missed: 0 })),
    settled: settled.length,
  };
}
