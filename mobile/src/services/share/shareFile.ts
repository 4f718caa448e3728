import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import type { OutgoingFile } from './outgoingFile';

const outbox = () => new Directory(Paths.cache, 'outbox');

/** Removes the copy that the last share left for the receiving app to read. */
export function emptyOutbox(): void {
  if (outbox().exists) outbox().delete();
}

/** A long file may be finished while another app is in front. Android would refuse the share sheet, with no error. */
async function untilInFront(): Promise<void> {
  if (AppState.currentState !== 'background') return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** Opens the system's share sheet. Resolves when it closes, whether or not anything was sent. */
export async function shareFile({ name, mimeType, uti, compose }: OutgoingFile): Promise<void> {
  emptyOutbox();
  // A new address each time, so that an app which was given one export can never read a later one of the same name.
  const folder = new Directory(outbox(), randomUUID());
  const file = new File(folder, name);
  file.create({ intermediates: true });
  const handle = file.open();
  try {
    await compose((piece) => handle.writeBytes(typeof piece === 'string' ? new TextEncoder().encode(piece) : piece));
  } catch (error) {
    // Half a file may be what filled the disk. The outbox may hold a later share by now.
    if (folder.exists) folder.delete();
    throw error;
  } finally {
    handle.close();
  }
  await untilInFront();
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}
