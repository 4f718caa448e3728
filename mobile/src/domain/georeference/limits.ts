export const MAX_FILE_MB = 200;
/** A megabyte counts as 2^20 bytes, so that no file which any system lists as 200 MB is refused. */
export const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;

/** The most tiles at a sheet's deepest zoom, which make 16,384 px square. The coarser zooms add a third more. */
export const MAX_TILES = 4096;

/** Readers look this far for the header, past whatever a server or a mailer put in front. */
export const HEADER_BYTES = 1024;

export const startsAsPdf = (bytes: Uint8Array): boolean =>
  String.fromCharCode(...bytes.subarray(0, HEADER_BYTES)).includes('%PDF-');
