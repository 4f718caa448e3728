import type { Camera } from '@/types/map';
import { read, write } from './database';
import { readPreference, writePreference } from './preferences';

export const readCamera = (account: string): Promise<Camera | null> =>
  read((sql) => readPreference<Camera>(sql, account, 'camera'));

export const writeCamera = (account: string, { lat, lon, zoom }: Camera): Promise<void> =>
  write(['camera'], (sql) => writePreference(sql, account, 'camera', { lat, lon, zoom }));
