export const MAX_FILE_MB = 200;
/** Of 2^20 bytes, so that no file which any system lists as 200 MB is refused. */
export const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;

/** At a sheet's deepest zoom: 16,384 px square. The zooms above it add a third. */
export const MAX_TILES = 4096;
