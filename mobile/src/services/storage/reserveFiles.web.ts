import type { ReserveFiles } from './reserve';

const folder = async () => (await navigator.storage.getDirectory()).getDirectoryHandle('reserve', { create: true });

const find = async (name: string) => (await folder()).getFileHandle(name).catch(() => null);

export const reserveFiles: ReserveFiles = {
  bytesIn: async (name) => (await (await find(name))?.getFile())?.size ?? 0,
  async resize(name, sizeBytes) {
    if (sizeBytes > 0) {
      const file = await (await folder()).getFileHandle(name, { create: true });
      await new Blob([new Uint8Array(sizeBytes)]).stream().pipeTo(await file.createWritable());
    } else if (await find(name)) await (await folder()).removeEntry(name);
  },
};
