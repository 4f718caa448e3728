import { CALM_MS, FRAME_BANDS, type Frame, type WeatherLayer } from '@field-mapping/contract/conditions';
import { latAt, MAX_LAT, worldX, worldY } from '@field-mapping/contract/mercator';
import sharp from 'sharp';
import type { Region } from '../conditions/gfs/region';
import { between, columnAt, rowAt, type Grid } from '../conditions/grib/grid';
import type { HourGrids } from '../conditions/sources';
import { windAt } from '../conditions/weather';

const WIDTH_PX = 640;
/** Web Mercator stretches a region near a pole. Its picture stops at this height, and the map scales it. */
const MAX_HEIGHT_PX = 1024;

export type Picture = Pick<Frame, 'bounds' | 'image' | 'arrows'>;

/** What a layer colours, in the unit of its bands. */
function gridOf(layer: WeatherLayer, { rainMmS, eastwardMs, northwardMs }: HourGrids): Grid | undefined {
  if (layer === 'rain') return rainMmS && { ...rainMmS, values: rainMmS.values.map((rate) => rate * 3600) };
  if (!eastwardMs || !northwardMs) return undefined;
  return { ...eastwardMs, values: eastwardMs.values.map((east, i) => Math.hypot(east, northwardMs.values[i]!)) };
}

function paint(grid: Grid, layer: WeatherLayer, { north, south, east, west }: Frame['bounds']): Promise<Buffer> {
  const [top, span] = [worldY(north), worldY(south) - worldY(north)];
  const height = Math.min(MAX_HEIGHT_PX, Math.round((WIDTH_PX * span) / (worldX(east) - worldX(west))));
  const columns = Array.from({ length: WIDTH_PX }, (_, x) =>
    columnAt(grid, west + ((x + 0.5) / WIDTH_PX) * (east - west)),
  );
  const starts = FRAME_BANDS[layer].map(({ from }) => from);
  // Clear below the first band, and where there is no value.
  const rgba = Buffer.from(
    ['00000000', ...FRAME_BANDS[layer].map(({ color }) => `${color.slice(1)}FF`)].join(''),
    'hex',
  );
  const palette = new Uint32Array(new Uint8Array(rgba).buffer);

  const pixels = new Uint32Array(WIDTH_PX * height);
  // Bilinear interpolation in two passes: between the grid's rows once for each row of pixels, and then along that row.
  const line = new Float64Array(grid.columns);
  for (let y = 0; y < height; y++) {
    const row = rowAt(grid, latAt(top + ((y + 0.5) / height) * span));
    for (let column = 0; column < grid.columns; column++) line[column] = between(grid, row, column);
    for (let x = 0; x < WIDTH_PX; x++) {
      const left = Math.floor(columns[x]!);
      const value = line[left]! + (line[left + 1]! - line[left]!) * (columns[x]! - left);
      let band = 0;
      while (band < starts.length && value >= starts[band]!) band++;
      pixels[y * WIDTH_PX + x] = palette[band]!;
    }
  }
  return sharp(new Uint8Array(pixels.buffer), { raw: { width: WIDTH_PX, height, channels: 4 } })
    .png()
    .toBuffer();
}

/** One for each whole degree of longitude, in rows as far apart on the map. */
function arrowsOver(grids: HourGrids, { north, south, east, west }: Frame['bounds']): Frame['arrows'] {
  const arrows: Frame['arrows'] = [];
  const step = worldX(1) - worldX(0);
  for (let y = worldY(north) + step / 2; y < worldY(south); y += step) {
    const lat = Number(latAt(y).toFixed(2));
    for (let lon = west + 0.5; lon < east; lon++) {
      const { speedMs, fromDeg } = windAt(grids, lat, lon);
      if (speedMs >= CALM_MS) arrows.push([lat, lon, fromDeg]);
    }
  }
  return arrows;
}

/** Undefined if the hour lacks that layer: a clear picture would say "no rain". */
export async function render(grids: HourGrids, layer: WeatherLayer, region: Region): Promise<Picture | undefined> {
  const grid = gridOf(layer, grids);
  if (!grid) return undefined;
  const { north, south, east, west } = region;
  const bounds = { north: Math.min(MAX_LAT, north), south: Math.max(-MAX_LAT, south), east, west };
  return {
    bounds,
    image: `data:image/png;base64,${(await paint(grid, layer, bounds)).toString('base64')}`,
    arrows: layer === 'wind' ? arrowsOver(grids, bounds) : [],
  };
}
