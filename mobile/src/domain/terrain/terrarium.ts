/** A square Terrarium tile as decoded: 8-bit RGB or RGBA, row by row from the north-west. */
export interface TerrainTile {
  width: number;
  channels: number;
  data: ArrayLike<number>;
}

/** Metres above sea level, or `null` for a transparent pixel. */
export function pixelHeightM({ width, channels, data }: TerrainTile, column: number, row: number): number | null {
  const at = (row * width + column) * channels;
  if (channels === 4 && data[at + 3] === 0) return null;
  return data[at]! * 256 + data[at + 1]! + data[at + 2]! / 256 - 32768;
}
