import { readSheets } from '@/domain/georeference/readSheet';

export const readSheet = async (file: Uint8Array) => (await readSheets(file)).sheets[0];
