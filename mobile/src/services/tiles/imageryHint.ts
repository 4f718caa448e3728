import { z } from 'zod';
import { readDeviceValue, writeDeviceValue } from '@/services/storage/deviceValues';

const KEY = 'imageryHintRead';

export const wasImageryHintRead = async (): Promise<boolean> => (await readDeviceValue(KEY, z.boolean())) === true;

export const markImageryHintRead = (): Promise<void> => writeDeviceValue(KEY, true);
