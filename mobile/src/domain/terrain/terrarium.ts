/** A square Terrarium tile as decoded: 8-bit RGB or RGBA, row by row from the north-west. */
export interface TerrainTile {
  width: number;
  channels: number;
  data: ArrayLike<number>;
}

/** No ground lies outside this range. Some sets mark missing data with opaque black or white, which decode beyond it. */
const LOWEST_M = -11_500;
const HIGHEST_M = 9000;

/** Metres above sea level, or `null` for a pixel with no data. */
export function pixelHeightM({ width, channels, data }: TerrainTile, column: number, row: number): number | null {
  const at = (row * width + column) * channels;
  if (channels === 4 && data[at + 3] === 0) return null;
  const heightM = data[at]! * 256 + data[at + 1]! + data[at + 2]! / 256 - 32768;
  return heightM >= LOWEST_M && heightM <= HIGHEST_M ? heightM : null;
}
