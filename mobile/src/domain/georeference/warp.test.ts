import { TILE_PX, worldX, worldY } from '@field-mapping/contract/mercator';
import fc from 'fast-check';
import { buildPdf, utmSheet, viewport } from '@test/geoPdfs';
import { MAX_TILES } from './limits';
import { applyAffine, areaOf, gap } from '@/domain/plane';
import { readSheet } from '@test/firstSheet';
import { childCount, planTiles } from './tilePlan';
import { pageToPixels, planPieces } from './warp';

const IOS_CANVAS_PX = 4096 ** 2;

const planOf = async (page) => planTiles(await readSheet(buildPdf(page)));

describe('the deepest zoom', () => {
  const { iso } = utmSheet({ widthM: 12_000 });
  const scan = (width) => ({
    entries: iso,
    content: 'q 500 0 0 400 40 110 cm /Im0 Do Q',
    pictures: [{ width, height: 0.8 * width, data: Buffer.alloc(3) }],
  });

  test("follows a picture's own resolution", async () => {
    // Zoom 16 has 1.63 m to a pixel here, so 7,370 pixels across the sheet.
    expect((await planOf(scan(7000))).maxZoom).toBe(16);
    expect((await planOf(scan(3500))).maxZoom).toBe(15);
  });

  test('gives text about 200 dpi, also over a coarse picture', async () => {
    const picture = { ...scan(500), entries: `${iso} /UserUnit 5` };
    const labelled = { ...picture, content: `${picture.content} BT /F 4 Tf (Well)Tj ET` };
    expect([(await planOf(picture)).maxZoom, (await planOf(labelled)).maxZoom]).toEqual([14, 16]);
  });

  test('stops at the cap on tiles', async () => {
    const { tiles } = await planOf(scan(100_000));
    expect(areaOf(tiles)).toBeLessThanOrEqual(MAX_TILES);
    expect(areaOf(tiles)).toBeGreaterThan(MAX_TILES / 5);
  });
});

/** How far from its true place the warp puts a point of the page, in pixels. */
function warpErrorPx(plan, pieces, onPage, { lat, lon }) {
  const world = [worldX(lon), worldY(lat)].map((share) => share * TILE_PX * 2 ** plan.maxZoom);
  const [[x, y], inTile] = [world.map((px) => Math.floor(px / TILE_PX)), world.map((px) => px % TILE_PX)];
  const isIt = (tile) => tile.x % 2 ** plan.maxZoom === x && tile.y === y;
  const { source, tiles } = pieces.find((piece) => piece.tiles.some(isIt));
  const holds = (start, size, value) => value >= start && value <= start + size;
  const cell = tiles.find(isIt).cells.find((c) => holds(c.x, c.sizePx, inTile[0]) && holds(c.y, c.sizePx, inTile[1]));
  const drawn = applyAffine(pageToPixels(plan), onPage);
  expect(holds(source.minX, source.maxX - source.minX, drawn[0])).toBe(true);
  expect(holds(source.minY, source.maxY - source.minY, drawn[1])).toBe(true);
  return gap(applyAffine(cell.toTile, drawn), inTile);
}

test('any sheet is warped to a fifth of a pixel, each tile once, from canvases that iOS allows', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({ lat: fc.integer({ min: 0, max: 70 }), lon: fc.integer({ min: -102, max: -96 }) }),
      fc.constantFrom(200, 3000, 60_000, 900_000),
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: 1, max: 4 }),
      fc.array(fc.tuple(fc.integer({ min: 41, max: 539 }), fc.integer({ min: 111, max: 509 })), { minLength: 5 }),
      async (centre, widthM, turnDeg, userUnit, probes) => {
        const { iso, placeOf } = utmSheet({ centre, widthM, turnDeg });
        const sheet = await readSheet(buildPdf({ entries: `${iso} /UserUnit ${userUnit}` }));
        const plan = planTiles(sheet);
        const pieces = planPieces(plan, sheet.placement.box);

        const keys = pieces.flatMap(({ tiles }) => tiles.map(({ x, y }) => `${x}/${y}`));
        expect([keys.length, new Set(keys).size]).toEqual([areaOf(plan.tiles), areaOf(plan.tiles)]);
        expect(pieces.every(({ source }) => !source || areaOf(source) < IOS_CANVAS_PX)).toBe(true);
        for (const probe of probes) expect(warpErrorPx(plan, pieces, probe, placeOf(...probe))).toBeLessThan(0.2);
      },
    ),
    { seed: 6, numRuns: 12 },
  ));

test.each([
  ['across the antimeridian', [-17.1, 179.9, -17, 179.9, -17, -179.9, -17.1, -179.9]],
  ['of the whole world', [-90, -180, 90, -180, 90, 180, -90, 180]],
])('a sheet %s is warped on both sides', async (_, gpts) => {
  const sheet = await readSheet(buildPdf({ entries: `/VP [${viewport({ gcs: '/EPSG 4326', gpts })}]` }));
  const plan = planTiles(sheet);
  const pieces = planPieces(plan, sheet.placement.box);
  for (const x of [42, 538]) {
    expect(warpErrorPx(plan, pieces, [x, 400], sheet.placement.toWgs84([x, 400]))).toBeLessThan(0.2);
  }
});

test('a tile waits for just those children that the plan has', () => {
  const plan = { maxZoom: 5, tiles: { minX: 3, maxX: 6, minY: 8, maxY: 9 } };
  expect([childCount(plan, 4, 1, 4), childCount(plan, 4, 2, 4), childCount(plan, 2, 0, 1)]).toEqual([1, 2, 2]);
});
