import { File, Paths } from 'expo-file-system';
import type { ReserveFiles } from './reserve';

/** Not in the cache, which the system would hand to other apps just when it is needed. */
const fileOf = (name: string) => new File(Paths.document, `reserve-${name}`);

export const reserveFiles: ReserveFiles = {
  bytesIn: async (name) => (fileOf(name).exists ? fileOf(name).size : 0),
  async resize(name, sizeBytes) {
    if (sizeBytes > 0) fileOf(name).write(new Uint8Array(sizeBytes));
    else if (fileOf(name).exists) fileOf(name).delete();
  },
};
