import { latAt, lonAt } from '@field-mapping/contract/mercator';

/** Tile "z/x/y" of the terrain whose height at each pixel's centre is `heightAt(place)`; `null` makes it transparent. */
export function terrainTile(key, heightAt, width = 256) {
  const [zoom, x, y] = key.split('/').map(Number);
  const data = new Uint8Array(width * width * 4);
  for (let row = 0; row < width; row++) {
    const lat = latAt((y + (row + 0.5) / width) / 2 ** zoom);
    for (let column = 0; column < width; column++) {
      const heightM = heightAt({ lat, lon: lonAt((x + (column + 0.5) / width) / 2 ** zoom) });
      if (heightM === null) continue;
      const code = Math.round((heightM + 32768) * 256);
      data.set([code >> 16, (code >> 8) & 255, code & 255, 255], (row * width + column) * 4);
    }
  }
  return { width, height: width, channels: 4, data };
}
