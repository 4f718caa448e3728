// Stands in for services/geopdf/files and services/backup/mapFiles under plain Node.
import { bytesSource } from '@/domain/zip';

const maps = new Map();

export const listStoredMaps = async () => [...maps.keys()];
export const removeStoredMap = async (id) => void maps.delete(id);
export const moveStoredMap = async (from, to) => void maps.set(to, maps.get(from)).delete(from);
export const listMapFiles = async (id) => maps.get(id) ?? [];

export async function writeMapFile(id, { name, read }) {
  const pieces = [];
  maps.set(id, maps.get(id) ?? []);
  await read((bytes) => void pieces.push(bytes));
  maps.get(id).push({ name, ...bytesSource(new Uint8Array(Buffer.concat(pieces))) });
}
