import type { DocumentPickerAsset } from 'expo-document-picker';

/** The loose files of a shapefile would each be refused with the same message, so only the .shp is passed on. */
function withoutShapefileParts(files: File[]): File[] {
  const hasShp = files.some(({ name }) => /\.shp$/i.test(name));
  return hasShp ? files.filter(({ name }) => !/\.(shx|dbf|prj|cpg)$/i.test(name)) : files;
}

/** Calls `onFiles` for the files that are dropped on the page. Returns the call that stops it. */
export function watchIncomingFiles(onFiles: (files: DocumentPickerAsset[]) => void): () => void {
  function onDrag(event: DragEvent) {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Else the browser would leave the app, and any walk in it, to show the file.
    event.preventDefault();
    if (event.type !== 'drop') return;
    onFiles(
      withoutShapefileParts([...event.dataTransfer.files]).map((file) => {
        const { name, size, lastModified } = file;
        return { uri: URL.createObjectURL(file), name, size, lastModified };
      }),
    );
  }
  const listening = new AbortController();
  for (const type of ['dragover', 'drop'] as const) window.addEventListener(type, onDrag, { signal: listening.signal });
  return () => listening.abort();
}
