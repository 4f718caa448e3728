import { z } from 'zod';
import type { Camera } from '@/types/map';
import { read, write } from './database';
import { readPreference, writePreference } from './preferences';

const cameraSchema = z.object({ lat: z.number(), lon: z.number(), zoom: z.number() });

export const readCamera = (account: string): Promise<Camera | null> =>
  read((sql) => readPreference(sql, account, 'camera', cameraSchema));

export const writeCamera = (account: string, camera: Camera): Promise<void> =>
  write([], (sql) => writePreference(sql, account, 'camera', camera));
