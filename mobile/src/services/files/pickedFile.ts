import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import type { PickedFile } from '@/types/files';
import { fileSource, releaseCopy, takeCopy } from './pickedCopy';

/** `null` if the user closes the picker. Any type will do, since messengers and cloud drives often give a wrong one. */
export async function pickFile(): Promise<DocumentPickerAsset | null> {
  // By default the picker would copy the file before any progress could be shown.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false, base64: false });
  return assets?.[0] ?? null;
}

/** The file can be read until `work` ends. */
export async function withPickedFile<T>(
  asset: DocumentPickerAsset,
  work: (file: PickedFile) => Promise<T>,
): Promise<T> {
  const uri = await takeCopy(asset);
  try {
    return await work({ name: asset.name, uri, ...(await fileSource(uri)) });
  } finally {
    releaseCopy(uri);
  }
}
