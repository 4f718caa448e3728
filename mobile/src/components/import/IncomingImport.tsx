import { useState } from 'react';
import { SheetStack } from '@/components/modals/SheetStack';
import type { IncomingFile } from '@/hooks/import/useIncomingFile';
import { useScreenCovered } from '@/hooks/useScreenSpace';
import { ImportSheet } from './ImportSheet';

/** Imports a file from another app into the Library's top level. It waits for any open sheet, such as Save, to close. */
export function IncomingImport({ file, onDone }: IncomingFile) {
  const covered = useScreenCovered();
  const [begun, setBegun] = useState(false);
  if (!begun && !covered) setBegun(true);
  if (!begun) return null;
  return (
    <SheetStack>
      <ImportSheet key={file.uri} folderId={null} picked={file} onClose={onDone} />
    </SheetStack>
  );
}
