// The library has no types. These are the calls that the report makes.
declare module 'bidi-js' {
  interface Embedding {
    /** For each UTF-16 unit. An odd level runs from right to left. */
    levels: Uint8Array;
  }
  export default function bidiFactory(): {
    getEmbeddingLevels(text: string): Embedding;
    getReorderedIndices(text: string, embedding: Embedding): number[];
  };
}

// Font files, imported `with { type: 'bytes' }`.
declare module '@expo-google-fonts/*.ttf' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}
declare module '@fontsource/*.woff2' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}
