import { existsSync, statSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';

/** A failure that the operator can mend, told without a stack trace. */
export class OperatorError extends Error {}

export const wrongSetting = (name: string, problem: string) => new OperatorError(`${name}: ${problem}`);

/** Runs the first use of a setting, and names that setting in any failure. */
export async function usingSetting<T>(name: string, firstUse: () => Promise<T>): Promise<T> {
  try {
    return await firstUse();
  } catch (error) {
    throw wrongSetting(name, error instanceof Error ? error.message : String(error));
  }
}

function wholeNumber(max: number) {
  const problem = `must be a whole number from 0 to ${max}`;
  return z.string().regex(/^\d+$/, problem).transform(Number).pipe(z.number().max(max, problem));
}

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .transform((url) => url.replace(/\/+$/, ''));

const itemsOf = (list: string) => list.split(/[\s,]+/).filter(Boolean);

const path = z.string().transform((text) => resolve(text));

function isAddressRange(text: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  return isIP(address) > 0 && Number(bits) <= (isIP(address) === 4 ? 32 : 128);
}

const environmentSchema = z.object({
  PORT: wholeNumber(65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: path.prefault('data'),
  TRUST_PROXY: z
    .string()
    .transform(itemsOf)
    .refine((list) => list.every(isAddressRange), 'must list addresses or ranges, such as 10.0.0.5,172.16.0.0/12')
    .prefault('127.0.0.0/8,::1'),
  BASEMAP: z.string().optional(),
  BASEMAP_ATTRIBUTION: z.string().optional(),
  BASEMAP_MAX_ZOOM: wholeNumber(24).optional(),
  TERRAIN: z.string().optional(),
  TERRAIN_ATTRIBUTION: z.string().optional(),
  TERRAIN_MAX_ZOOM: wholeNumber(24).optional(),
  KEEP_XYZ: z
    .string()
    .toUpperCase()
    .transform(itemsOf)
    .pipe(z.array(z.enum(['BASEMAP', 'TERRAIN'], 'must be BASEMAP, TERRAIN or BASEMAP,TERRAIN')))
    .default([]),
  SWPC_URL: webAddress.default('https://services.swpc.noaa.gov'),
  NOMADS_URL: webAddress.default('https://nomads.ncep.noaa.gov'),
  ISMR_DIR: path
    .refine((folder) => existsSync(folder) && statSync(folder).isDirectory(), 'must be an existing folder')
    .optional(),
  STAND_INS: z.stringbool('must be 1 or 0').default(false),
});

/** One layer of tiles, as the operator gave it. */
export interface LayerConfig {
  /** An MBTiles file, or an XYZ template, which may hold a secret. */
  source: string;
  attribution?: string;
  maxZoom?: number;
  /** The operator says that a tile server's licence allows bulk downloads. */
  licensedForBulk: boolean;
}

export type Config = ReturnType<typeof readConfig>;

/** An empty setting counts as one that is not set. No message repeats a value, since some hold secrets. */
export function readConfig(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'));
  }

  const layer = (name: 'BASEMAP' | 'TERRAIN'): LayerConfig | undefined => {
    const source = env[name];
    if (!source) return undefined;
    const licensedForBulk = env.KEEP_XYZ.includes(name);
    return { source, attribution: env[`${name}_ATTRIBUTION`], maxZoom: env[`${name}_MAX_ZOOM`], licensedForBulk };
  };
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: env.DATA_DIR,
    trustedProxies: env.TRUST_PROXY,
    basemap: layer('BASEMAP'),
    terrain: layer('TERRAIN'),
    swpcUrl: env.SWPC_URL,
    nomadsUrl: env.NOMADS_URL,
    ismrDir: env.ISMR_DIR,
    standIns: env.STAND_INS,
  };
}
