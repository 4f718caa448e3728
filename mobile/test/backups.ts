import { randomUUID } from 'node:crypto';
import { openBackup, REFUSALS } from '@/domain/backup/openBackup';
import { bytesSource, openZip } from '@/domain/zip';
import { writeZip } from '@/domain/zipWriter';
import { listMapFiles, writeMapFile } from '@/services/backup/mapFiles';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { writeBackup } from '@/services/backup/writeBackup';
import { insertGeoPdfRow } from '@/services/geopdf/records';
import { write } from '@/services/storage/database';
import { insertNode } from '@/services/storage/library/nodes';
import { readSettings } from '@/services/storage/settings';
import { Refusal } from '@/utils/refusal';
import { storedValues } from './storedValues';

export const newAccount = () => `${randomUUID()}@farm.test`;

async function collect(produce) {
  const pieces = [];
  await produce((bytes) => void pieces.push(bytes));
  return new Uint8Array(Buffer.concat(pieces));
}

export const backUp = (account, onProgress = () => {}) => collect((output) => writeBackup(account, output, onProgress));

/** Resolves to the lines of the report. A question fails it, unless `ask` answers that. */
export async function restore(
  account,
  bytes,
  { onProgress = () => {}, ask = ({ title }) => Promise.reject(new Error(title)) } = {},
) {
  const backup = await openBackup(bytesSource(bytes));
  if (!backup) throw new Refusal(REFUSALS.foreign);
  return (await restoreBackup({ account, onProgress, ask }, backup)).lines;
}

/** A zip's entries as text, by name. */
export async function unzip(bytes) {
  const texts = {};
  for (const { name, read } of await openZip(bytesSource(bytes))) texts[name] = `${Buffer.from(await collect(read))}`;
  return texts;
}

export const zipOf = (texts) =>
  collect((output) =>
    writeZip(output, async (zip) => {
      for (const [name, text] of Object.entries(texts)) await zip.addText(name, (put) => put(text));
    }),
  );

export async function addGeoPdf(
  account,
  { name = 'Soil', folderId = null, files = { 'source.pdf': '%PDF-1.7', 'tiles/15-7-9': 'a tile' }, ...layer } = {},
) {
  const id = randomUUID();
  for (const [path, text] of Object.entries(files)) {
    await writeMapFile(id, { name: path, read: async (take) => take(new Uint8Array(Buffer.from(text))) });
  }
  const place = { bounds: { north: 2.1, south: 1, east: 4, west: 1 / 3 }, cornerCoords: [[2.1, 1 / 3]], maxZoom: 15 };
  await write(['library'], async (sql) => {
    await insertNode(sql, account, { id, kind: 'geopdf', name, folderId });
    await insertGeoPdfRow(sql, { id, ...place, ...layer });
  });
  return id;
}

async function filesOf(id) {
  const texts = {};
  for (const { name, read, sizeBytes } of await listMapFiles(id))
    texts[name] = `${Buffer.from(await read(0, sizeBytes))}`;
  return texts;
}

/** The account's rows, files and settings. */
export const everythingOf = async (account) => ({
  ...(await storedValues(account, filesOf)),
  settings: await readSettings(account),
});
