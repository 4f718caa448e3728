// A GeoPDF's source and tiles as plain files, named from the map's own folder.
import { Directory, File } from 'expo-file-system';
import type { ZipEntry } from '@/domain/zip';
import { fileSource } from '@/services/files/pickedCopy';
import { uriOf } from '@/services/geopdf/files';
import { mapFolder } from '@/services/geopdf/paths';
import type { NamedFile } from '@/types/files';

function listFolder(folder: Directory, prefix: string): NamedFile[] {
  return folder.list().flatMap((entry) => {
    const { uri, name } = entry;
    if (entry instanceof Directory) return listFolder(entry, `${prefix}${name}/`);
    const read = async (start: number, length: number) => (await fileSource(uri)).read(start, length);
    return { name: prefix + name, sizeBytes: entry.size, read };
  });
}

export async function listMapFiles(id: string): Promise<NamedFile[]> {
  const folder = new Directory(uriOf(mapFolder(id)));
  return folder.exists ? listFolder(folder, '') : [];
}

export async function writeMapFile(id: string, { name, read }: ZipEntry): Promise<void> {
  const file = new File(uriOf(`${mapFolder(id)}/${name}`));
  file.create({ intermediates: true });
  const handle = file.open();
  try {
    await read((bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
}
