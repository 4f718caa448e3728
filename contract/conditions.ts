import { z } from 'zod';
import { boundsSchema } from './tiles';

export const HOUR_MS = 3_600_000;
export const FORECAST_HOURS = 48;
/** Each Kp value covers this long, from its `time` on. */
export const KP_INTERVAL_MS = 3 * HOUR_MS;
/** S4 is the highest value in this much of a station's newest data. */
export const S4_WINDOW_MS = 15 * 60_000;
/** Networks publish each hour's file some time after that hour, so a station's newest data may be this old. */
export const S4_MAX_DELAY_MS = 2 * HOUR_MS;

/** Slower wind has no direction worth giving. */
export const CALM_MS = 0.5;

/** Whole hours since 1970. */
export const hourAt = (timeMs: number): number => Math.floor(timeMs / HOUR_MS);

/** A Kp value ages from the end of its interval. */
export const kpAgeMs = ({ time }: { time: string }, nowMs: number): number => nowMs - Date.parse(time) - KP_INTERVAL_MS;

const time = z.iso.datetime();
/** When the forecast was published. Set only while a newer one is due and could not be fetched. */
const issuedAt = time.optional();
const figure = z.number().nullable();
const queryNumber = (range: z.ZodNumber) => z.string().trim().min(1).transform(Number).pipe(range);

export const placeQuery = z.object({
  lat: queryNumber(z.number().min(-90).max(90)),
  lon: queryNumber(z.number().min(-180).max(180)),
});
export type Place = z.infer<typeof placeQuery>;

const weatherHour = z.object({
  time,
  tempC: figure,
  windMs: figure,
  gustMs: figure,
  /** Where the wind blows from, clockwise from north. */
  windDeg: figure,
  precipPct: figure,
  cloudPct: figure,
  issuedAt,
});
export type WeatherHour = z.infer<typeof weatherHour>;

const kpValue = z.object({ time, value: z.number(), source: z.enum(['primary', 'fallback']) });
export type KpValue = z.infer<typeof kpValue>;

export const conditionsReply = z.object({
  /** Those of the next 48 hours that the backend has, from the current one on. */
  weather: z.array(weatherHour),
  /** Oldest first. */
  kp: z.array(kpValue),
  /** When `kp` was last fetched. Set only while both sources fail to renew it. */
  kpCachedAt: time.optional(),
  s4: figure,
  s4Origin: z.object({ station: z.string(), time }).nullable(),
  /** More is on its way: ask again in a few seconds. */
  filling: z.boolean(),
  /** No weather is downloaded for this place, since the account has asked about too many others. */
  tooManyRegions: z.boolean().optional(),
  /** Made up by the stand-ins. */
  sample: z.boolean(),
});
export type Conditions = z.infer<typeof conditionsReply>;

const layer = z.enum(['rain', 'wind']);
export type WeatherLayer = z.infer<typeof layer>;

export const frameQuery = placeQuery.extend({
  layer: layer.default('rain'),
  /** Counted from the current hour. */
  hour: queryNumber(z.number().int().min(0).lt(FORECAST_HOURS)),
});

export const frameReply = z.object({
  time,
  layer,
  bounds: boundsSchema,
  /** A Web Mercator picture that fills `bounds`. */
  image: z.string().startsWith('data:image/png;base64,'),
  /** Latitude, longitude and where the wind blows from. None on the rain layer, or in calm air. */
  arrows: z.array(z.tuple([z.number(), z.number(), z.number()])),
  issuedAt,
  sample: z.boolean(),
});
export type Frame = z.infer<typeof frameReply>;

/** The body of the 503 for a frame that cannot be had, which tells it from a proxy's own 503. */
export const frameRefusal = z.object({ reason: z.enum(['noForecast', 'tooManyRegions']) });
export type FrameRefusal = z.infer<typeof frameRefusal>['reason'];

/** The status of a frame that is still downloading. */
export const FRAME_PENDING = 202;

/** The colour of each band and the value that it starts at: mm/h of rain, m/s of wind. */
export const FRAME_BANDS: Record<WeatherLayer, { from: number; color: string }[]> = {
  rain: [
    { from: 0.1, color: '#7ADCF5' },
    { from: 0.5, color: '#38ABEB' },
    { from: 1, color: '#2277C9' },
    { from: 2.5, color: '#2A45A8' },
    { from: 5, color: '#5B1E8C' },
    { from: 10, color: '#3D0230' },
  ],
  wind: [
    { from: 0, color: '#FFFBD9' },
    { from: 2, color: '#FFE999' },
    { from: 4, color: '#FFC94D' },
    { from: 6, color: '#FA9A2A' },
    { from: 8, color: '#EB6424' },
    { from: 10, color: '#C9302C' },
    { from: 15, color: '#861657' },
  ],
};
