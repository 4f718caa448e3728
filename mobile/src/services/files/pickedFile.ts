import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { MAX_FILE_BYTES } from '@/domain/georeference/limits';
import { pdfTooLarge } from '@/domain/georeference/refusals';
import { fitName, nameProblem } from '@/domain/library/names';
import type { PickedFile } from '@/types/files';
import { dropPicked, fileSource, releaseCopy, takeCopy } from './pickedCopy';

/** `null` if the user closes the picker. Any type will do, since messengers and cloud drives often give a wrong one. */
export async function pickFile(): Promise<DocumentPickerAsset | null> {
  // By default the picker would copy the file before any progress could be shown.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false, base64: false });
  return assets?.[0] ?? null;
}

/** The file's name as a name for the Library. */
export function titleOf({ name }: { name: string }): string {
  const title = fitName(name.replace(/\.(pdf|km[lz]|xml|zip|gpx|(geo)?json)$/i, ''));
  return nameProblem(title) ? 'Map' : title;
}

/** The file can be read until `work` ends. */
export async function withPickedFile<T>(
  asset: DocumentPickerAsset,
  work: (file: PickedFile) => Promise<T>,
): Promise<T> {
  // Android would copy all of it before its content could be seen.
  if (/\.pdf$/i.test(asset.name) && (asset.size ?? 0) > MAX_FILE_BYTES) {
    dropPicked(asset);
    throw pdfTooLarge();
  }
  const uri = await takeCopy(asset);
  try {
    return await work({ name: asset.name, uri, ...(await fileSource(uri)) });
  } finally {
    releaseCopy(uri);
  }
}
