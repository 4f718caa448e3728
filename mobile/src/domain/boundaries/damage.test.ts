import fc from 'fast-check';
import { FARM_GEOJSON, FARM_GPX, FARM_LAYER } from '@test/boundaryFiles';
import { FARM_KML, zipOf } from '@test/kmlFiles';
import { readWhole, refusalIn, sourceOf } from '@test/readBoundaries';
import { BoundaryRefusal } from './refusals';
import { surveyBoundaries } from './survey';

const check = (arbitrary, predicate) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate), { seed: 16, numRuns: 60, unbiased: true });

const corrupted = (file) =>
  fc.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 }).map((changes) => {
    const bytes = Buffer.from(file);
    for (const [at, value] of changes) bytes[at] = value;
    return bytes;
  });

const refusedOr = (file, expectRead) =>
  readWhole(file).then(expectRead, (error) => expect(error).toBeInstanceOf(BoundaryRefusal));

type Sample = [name: string, bytes: Buffer, wrap: (bytes: Buffer) => Buffer];
const whole = (name, file): Sample => [name, Buffer.from(file), (bytes) => bytes];
/** Damaged before it was zipped, so the zip's checksums hold. */
const part = (name, files = FARM_LAYER): Sample => [name, files[name], (bytes) => zipOf({ ...files, [name]: bytes })];
const { 'farm.shx': _, ...WITHOUT_INDEX } = FARM_LAYER;

const ZIPS = [whole('KMZ', zipOf({ 'doc.kml': FARM_KML })), whole('zipped shapefile', zipOf(FARM_LAYER))];
const WITHOUT_CHECKSUM = [
  whole('KML', FARM_KML),
  whole('GeoJSON', FARM_GEOJSON),
  whole('GPX', FARM_GPX),
  ...['farm.shp', 'farm.shx', 'farm.dbf'].map((name) => part(name)),
  part('farm.shp', WITHOUT_INDEX),
];

test.each([...ZIPS, ...WITHOUT_CHECKSUM])('a %s that is cut off is refused whole', (_, file, wrap) =>
  check(fc.integer({ min: 90, max: file.length - 1 }), async (length) => {
    expect((await refusalIn(wrap(file.subarray(0, length)))).reason).toBe('damaged');
  }),
);

test.each(ZIPS)('a %s with changed bytes is refused, or gives all that it held', async (_, file) => {
  const { shapes } = await readWhole(file);
  await check(corrupted(file), (bytes) =>
    // A changed name in the zip's directory parts a file from its layer, and the report names that file.
    refusedOr(bytes, (result) => result.totals.otherFiles.length > 0 || expect(result.shapes).toEqual(shapes)),
  );
});

// A changed digit cannot be known.
test.each(WITHOUT_CHECKSUM)(
  'a %s with changed bytes is refused, or accounts for every shape',
  async (_, file, wrap) => {
    const countIn = ({ shapes, totals }) => shapes.length + totals.pins + totals.tooFewPoints + totals.noGround;
    const count = countIn(await readWhole(wrap(file)));
    await check(corrupted(file), (bytes) => refusedOr(wrap(bytes), (result) => expect(countIn(result)).toBe(count)));
  },
);

test.each([...ZIPS, ...WITHOUT_CHECKSUM])(
  'a whole %s that is read again gives the shapes that were held',
  async (_, bytes, wrap) => {
    const { measureAll } = await surveyBoundaries(sourceOf(wrap(bytes)));
    const [held, again] = [[], []];
    for (const found of [held, again]) found.push(await measureAll((shapes) => void found.push(...shapes)));
    expect(held.length).toBeGreaterThan(2);
    expect(again).toEqual(held);
  },
);
