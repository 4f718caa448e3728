import { bytesSource, type ZipEntry } from '@/domain/zip';
import { mapFolder } from '@/services/geopdf/paths';
import type { NamedFile } from '@/types/files';

export async function listMapFiles(id: string): Promise<NamedFile[]> {
  const folder = mapFolder(id);
  // Opening a cache makes it, and the map would then no longer show as missing.
  if (!(await caches.has(folder))) return [];
  const cache = await caches.open(folder);
  // Read side by side, which is far quicker. A browser holds the whole backup in memory in any case.
  const open = async (key: Request) => ({
    name: key.url.split(`${folder}/`)[1]!,
    ...bytesSource(new Uint8Array(await (await cache.match(key))!.arrayBuffer())),
  });
  return Promise.all((await cache.keys()).map(open));
}

export async function writeMapFile(id: string, { name, read }: ZipEntry): Promise<void> {
  const pieces: BlobPart[] = [];
  await read((bytes) => void pieces.push(bytes as BlobPart));
  await (await caches.open(mapFolder(id))).put(`/${mapFolder(id)}/${name}`, new Response(new Blob(pieces)));
}
