// Turns a walk as version 1 stored it into one as version 2 did.
import { z } from 'zod';

const place = z.object({ lat: z.number(), lon: z.number() });
const reading = place.extend({ accuracyM: z.number(), elevM: z.number().nullable() });
const fix = reading.extend({ t: z.number(), speedMs: z.number().nullable() });
const pointAsFix = reading
  .extend({ t: z.iso.datetime() })
  .transform((point) => ({ ...point, t: Date.parse(point.t), speedMs: null }));

/** Each of the filter's three stages could be holding fixes back, but only while the walk was recording. */
const filterSchema = z.object({
  seenMs: z.number(),
  weakFixes: z.number(),
  jumps: z.object({ held: z.array(fix) }),
  smoothing: z.object({ window: z.array(fix), waiting: z.number() }),
  spacing: z.object({ last: pointAsFix.nullable(), broken: z.boolean(), lingering: z.array(pointAsFix) }),
});

export function convertWalk(json: string) {
  const { state, filter, recordedMs, heardAtMs } = JSON.parse(json);
  const { seenMs, weakFixes, jumps, smoothing, spacing } = filterSchema.parse(filter);
  const settled = spacing.last && !spacing.broken ? [spacing.last] : [];
  const waiting = smoothing.window.slice(smoothing.window.length - smoothing.waiting);
  const fixes = [...settled, ...spacing.lingering, ...waiting, ...jumps.held];
  const empty = {
    sinceMs: seenMs + 1,
    seenMs,
    missed: 0,
    fixes: [],
    settled: 0,
    last: place.nullable().parse(spacing.last),
  };
  const holding = {
    ...empty,
    missed: weakFixes,
    fixes: fixes.map((held, i) => ({ ...held, elapsedS: (held.t - (fixes[i - 1] ?? held).t) / 1000, missed: 0 })),
    settled: settled.length,
  };
  const window = state === 'recording' ? holding : empty;
  return { state: state === 'full' ? 'paused' : state, window, leftOut: 0, recordedMs, heardAtMs };
}
