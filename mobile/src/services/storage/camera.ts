import type { Camera } from '@/types/map';
import { read, write } from './database';
import { readPreference, writePreference } from './preferences';

export const readCamera = (account: string): Promise<Camera | null> =>
  read((sql) => readPreference<Camera>(sql, account, 'camera'));

export const writeCamera = (account: string, camera: Camera): Promise<void> =>
  write([], (sql) => writePreference(sql, account, 'camera', camera));
