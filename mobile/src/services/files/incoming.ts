// Files that other apps open or share in this one. mobile/plugins/withOpenWith.ts registers their types.
import type { DocumentPickerAsset } from 'expo-document-picker';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { takeCopy } from './pickedCopy';

/**
 * Copied at once, since the permission to read it may end while the user signs in. If that fails, Import tries again
 * and tells why.
 */
async function kept(uri: string, name: string): Promise<DocumentPickerAsset[]> {
  const file = { uri, name, lastModified: 0 };
  return [{ ...file, uri: await takeCopy(file).catch(() => uri) }];
}

/** iOS gives the address of a copy, which has the file's name. */
const openedOnIos = async (url: string | null) =>
  url?.startsWith('file:') ? kept(url, decodeURIComponent(url.slice(url.lastIndexOf('/') + 1))) : [];

async function sharedOnAndroid(): Promise<DocumentPickerAsset[]> {
  const uri = getSharedPayloads()[0]?.value;
  // expo-sharing would fetch a shared link to resolve it.
  if (!uri?.startsWith('content:')) return [];
  try {
    const [resolved] = await getResolvedSharedPayloadsAsync().catch(() => []);
    return await kept(resolved?.contentUri ?? uri, resolved?.originalName ?? '');
  } finally {
    // expo-sharing holds only the latest file, and another may have come while this one was copied.
    if (getSharedPayloads()[0]?.value === uri) clearSharedPayloads();
  }
}

/** iOS gives the address that started the app for as long as the app runs. */
let initialUrlTaken = false;

/** Calls `onFiles` for the file that started the app, and for each later one. Returns the call that stops it. */
export function watchIncomingFiles(onFiles: (files: DocumentPickerAsset[]) => void): () => void {
  // One at a time, so that a shared file is cleared before the next check finds it again.
  let last = Promise.resolve();
  function receive(url: Promise<string | null> | string | null) {
    last = last
      .then(async () => onFiles(Platform.OS === 'ios' ? await openedOnIos(await url) : await sharedOnAndroid()))
      .catch(() => undefined);
  }
  receive(Platform.OS === 'ios' && !initialUrlTaken ? Linking.getInitialURL() : null);
  initialUrlTaken = true;
  // On Android, expo-sharing announces a share as a link.
  const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => subscription.remove();
}
