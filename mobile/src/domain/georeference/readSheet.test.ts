import { PDF } from '@libpdf/core';
import fc from 'fast-check';
import { buildPdf, FRAME, lgiDict, placeInUtm14, utmSheet, viewport } from '@test/geoPdfs';
import { distanceM } from '@/domain/geodesy/geodesic';
import { wktOfCode } from './catalogue';
import { readSheet } from '@test/firstSheet';
import { PdfRefusal } from './refusals';
import { planTiles } from './tilePlan';
import { planPieces } from './warp';

const sheet = utmSheet({ turnDeg: 20 });
const locator = utmSheet({ widthM: 90_000, box: [400, 400, 520, 490] });
const upright = utmSheet({ centre: placeInUtm14(488_500, 5_207_200) });
const PROBES = [
  [40, 110],
  [540, 510],
  [290, 310],
  [100, 480],
];

async function expectPlaced(file, placeOf = sheet.placeOf, withinM = 0.01) {
  const read = await readSheet(file);
  for (const [x, y] of PROBES) expect(distanceM(read.placement.toWgs84([x, y]), placeOf(x, y))).toBeLessThan(withinM);
  return read;
}

const refusalOf = (file) =>
  readSheet(file).then(
    () => 'a map',
    ({ reason }) => reason,
  );

const iso = (parts) => buildPdf({ entries: `/VP [${viewport({ gcs: '/EPSG 32614', gpts: sheet.gpts, ...parts })}]` });
const latLons = (points) => points.map(([x, y]) => sheet.placeOf(x, y)).map(({ lat, lon }) => [lat, lon]);

describe('finding the map', () => {
  test.each([
    ['an ISO viewport', sheet.iso],
    ['an OGC frame', sheet.ogc],
    ['both', `${sheet.iso} ${sheet.ogc}`],
    ['an ISO inset before the map', `/VP [${locator.isoFrame} ${sheet.isoFrame}]`],
    ['an OGC inset after the map', `/LGIDict [${sheet.ogcFrame} ${locator.ogcFrame}]`],
    ['an inset in the other encoding', `${locator.iso} ${sheet.ogc}`],
    ['an inset that cannot be placed', `/VP [${locator.isoFrame.replace('32614', '1')} ${sheet.isoFrame}]`],
    ['one encoding that cannot be placed', `${sheet.iso.replace('32614', '1')} ${sheet.ogc}`],
    ['a page that is turned and enlarged', `${sheet.iso} /Rotate 270 /UserUnit 4`],
  ])('with %s', (_, entries) => expectPlaced(buildPdf({ entries })));

  test('takes the first page that has one', async () => {
    const file = buildPdf({}, { entries: sheet.iso }, { entries: locator.iso });
    expect((await expectPlaced(file)).pageNumber).toBe(2);
  });

  test('never falls back to an inset', async () => {
    const entries = `/VP [${sheet.isoFrame.replace('32614', '1')} ${locator.isoFrame}] ${locator.ogc}`;
    expect(await refusalOf(buildPdf({ entries }))).toBe('unknown_projection');
  });

  test('follows an incremental update', async () => {
    const pdf = await PDF.load(buildPdf({ entries: `${locator.iso} /Later [${sheet.isoFrame}]` }));
    const { dict } = pdf.getPages()[0];
    dict.set('VP', dict.get('Later'));
    // The library rounds the numbers that it writes.
    await expectPlaced(await pdf.save({ incremental: true }), sheet.placeOf, 1);
  });

  test('reads past what a server put before and after the file', () =>
    expectPlaced(Buffer.concat([Buffer.from('\r\n\r\n'), iso({}), Buffer.from('<html></html>\0\0\0')])));
});

describe('ISO control points', () => {
  test('follow a box that runs from top to bottom', () =>
    expectPlaced(iso({ box: [40, 510, 540, 110], lpts: [0, 1, 0, 0, 1, 0, 1, 1] })));

  test('may lie inside the frame, in any order', () => {
    const gpts = latLons([
      [240, 270],
      [340, 350],
      [240, 350],
    ]);
    return expectPlaced(iso({ lpts: [0.4, 0.4, 0.6, 0.6, 0.4, 0.6], gpts }));
  });

  test('may be rounded to five decimals', () =>
    expectPlaced(iso({ gpts: sheet.gpts.flat().map((value) => value.toFixed(5)) }), sheet.placeOf, 0.8));

  test('may be northings and eastings', () => {
    const gpts = [5206000, 487000, 5208400, 487000, 5208400, 490000, 5206000, 490000];
    return expectPlaced(iso({ gpts }), upright.placeOf);
  });

  test('keep their corners exactly where the sheet is not affine in its stated system', async () => {
    const wide = utmSheet({ widthM: 60_000 });
    const { toWgs84 } = (await readSheet(iso({ gcs: '/EPSG 4326', gpts: wide.gpts }))).placement;
    expect(distanceM(toWgs84([540, 510]), wide.placeOf(540, 510))).toBeLessThan(0.01);
  });

  test('may cross the antimeridian', async () => {
    const gpts = [-17.1, 179.9, -17, 179.9, -17, -179.9, -17.1, -179.9];
    const { bounds, toWgs84 } = (await readSheet(iso({ gcs: '/EPSG 4326', gpts }))).placement;
    expect([bounds.west, bounds.east, toWgs84([415, 310]).lon]).toEqual(
      [179.9, 180.1, -179.95].map((lon) => expect.closeTo(lon, 6)),
    );
  });
});

describe('OGC registration', () => {
  const projection = '/ProjectionType (UT) /Zone 14 /Hemisphere (N) /Datum (WGE)';
  const points = ['[(90) (150) (487300) (5206240)]', '[490 470 489700 5208160]', '[90 470 487300 5208160]'];
  const ogc = (placing) => buildPdf({ entries: `/LGIDict ${lgiDict({ projection, placing })}` });

  test.each([2, 3])('places a sheet by %i points', (count) =>
    expectPlaced(ogc(`/Registration [${points.slice(0, count).join(' ')}]`), upright.placeOf),
  );

  test('gives way to the matrix', () =>
    expectPlaced(ogc(`/Registration [[0 0 1 1] [9 9 5 5]] /CTM [6 0 0 6 486760 5205340]`), upright.placeOf));
});

describe('the frame', () => {
  test('is /Bounds where that is given', async () => {
    const { outline } = (await readSheet(iso({ extra: '/Bounds [0 0 0.5 1 1 0]' }))).placement;
    expect(outline.flat()).toEqual([40, 110, 290, 510, 540, 110]);
  });

  test('ends at the crop box', async () => {
    const { box } = (await readSheet(buildPdf({ entries: `${sheet.iso} /CropBox [100 0 690 400]` }))).placement;
    expect(box).toEqual({ minX: 100, minY: 110, maxX: 540, maxY: 400 });
  });
});

describe('refusals', () => {
  const scaleOnly = `/VP [<< /BBox [${FRAME.join(' ')}] /Measure << /Subtype /RL /R (1:100) >> >>]`;
  const overPole = lgiDict({
    projection: '/ProjectionType (UP) /Hemisphere (S) /Datum (WGE)',
    placing: '/CTM [4000 0 0 4000 1000000 1000000]',
  });
  const [first, second, third, fourth] = sheet.gpts;
  const whole = iso({}).toString();

  test.each([
    ['no_georeference', 'a plain page', buildPdf({})],
    ['no_georeference', 'a drawing scale', buildPdf({ entries: scaleOnly })],
    ['no_georeference', 'a local grid', iso({ gcs: '/WKT (LOCAL_CS["Site",UNIT["metre",1]])' })],
    ['not_pdf', 'a web page', Buffer.from('<html></html>')],
    ['not_pdf', 'an empty file', Buffer.alloc(0)],
    ['damaged', 'a file cut off', Buffer.from(whole.slice(0, whole.indexOf('xref')))],
    ['damaged', 'an update cut off', Buffer.from(`${whole}4 0 obj\n<< /Type /Pa`)],
    ['damaged', 'a page whose content is gone', Buffer.from(whole.replace('/Contents 3', '/Contents 9'))],
    ['bad_coordinates', 'corners out of order', iso({ gpts: [first, third, second, fourth] })],
    ['bad_coordinates', 'too few corners', iso({ gpts: [first, second] })],
    ['bad_coordinates', 'corners all in one place', iso({ gpts: [first, first, first, first] })],
    ['bad_coordinates', 'a latitude past the pole', iso({ gpts: sheet.gpts.map(([lat, lon]) => [lon, lat]) })],
    ['bad_coordinates', 'a garbled unit', iso({ gcs: `/WKT (${wktOfCode(32614).replace('0.01745', '0.01-45')})` })],
    ['off_the_map', 'a sheet around a pole', buildPdf({ entries: `/LGIDict ${overPole}` })],
  ])('%s for %s', async (reason, _, file) => expect(await refusalOf(file)).toBe(reason));

  test("only a user's password stops an import", async () => {
    const locked = async (passwords) => {
      const pdf = await PDF.load(buildPdf({ entries: sheet.ogc }));
      pdf.setProtection(passwords);
      return pdf.save();
    };
    await expectPlaced(await locked({ ownerPassword: 'owner' }));
    const file = Buffer.from(await locked({ ownerPassword: 'owner', userPassword: 'user' }));
    expect(await refusalOf(file)).toBe('password_protected');
    // As when the catalogue lies in an encrypted object stream.
    const noCatalogue = Buffer.from(file.toString('latin1').replace(/\/Root \d/, '/Root 0'), 'latin1');
    expect(await refusalOf(noCatalogue)).toBe('password_protected');
  });
});

test('a truncated or corrupted file gives a map or a refusal, never a hang or a crash', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const picture = { width: 4, height: 4, data: Buffer.alloc(48, 200) };
  const files = [sheet.iso, sheet.ogc].map((entries) => buildPdf({ entries, content: '/Im0 Do', pictures: [picture] }));
  files.push(Buffer.from(await (await PDF.load(files[0])).save({ useXRefStream: true })));
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0123456789-.[]()<>/ R')));
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      fc.array(fc.tuple(fc.noBias(fc.nat()), byte), { minLength: 1, maxLength: 4 }),
      fc.option(fc.noBias(fc.nat()), { freq: 2 }),
      async (file, changes, cut) => {
        const bytes = Uint8Array.from(file);
        for (const [at, value] of changes) bytes[at % bytes.length] = value;
        try {
          const read = await readSheet(bytes.subarray(0, cut === null ? undefined : cut % bytes.length));
          const plan = planTiles(read);
          expect(
            [...Object.values(plan.bounds), ...plan.cornerCoords.flat(), plan.maxZoom].every(Number.isFinite),
          ).toBe(true);
          expect(planPieces(plan, read.placement.box).some((piece) => piece.source)).toBe(true);
          outcomes.add('a map');
        } catch (error) {
          if (!(error instanceof PdfRefusal)) throw error;
          outcomes.add(error.reason);
        }
      },
    ),
    { seed: 6, numRuns: 300 },
  );
  expect([...outcomes]).toEqual(expect.arrayContaining(['a map', 'damaged', 'bad_coordinates']));
});
