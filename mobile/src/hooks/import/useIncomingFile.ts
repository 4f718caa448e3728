import type { DocumentPickerAsset } from 'expo-document-picker';
import { useEffect, useState } from 'react';
import { watchIncomingFiles } from '@/services/files/incoming';

export interface IncomingFile {
  file: DocumentPickerAsset;
  /** Makes way for the next. */
  onDone(): void;
}

/** The first of the files that were opened in the app or dropped on it. At the app's root, they outlast a sign-in. */
export function useIncomingFile(): IncomingFile | null {
  const [waiting, setWaiting] = useState<DocumentPickerAsset[]>([]);
  useEffect(() => watchIncomingFiles((files) => files.length > 0 && setWaiting((now) => [...now, ...files])), []);
  const [file] = waiting;
  return file ? { file, onDone: () => setWaiting((now) => now.filter((other) => other !== file)) } : null;
}
