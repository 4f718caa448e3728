/** A built page, as an asset of the app. */
declare module '*.html' {
  const asset: number;
  export default asset;
}

/** `script:./worker.ts` is that module, bundled, as source text. */
declare module 'script:*' {
  const source: string;
  export default source;
}

/** `files:LIBRARY/FOLDER` is that folder's data files in base64, by name. */
declare module 'files:*' {
  const files: Record<string, string>;
  export default files;
}
