// The expected places were computed with PROJ 9.
import { buildPdf, lgiDict, viewport } from '@test/geoPdfs';
import { distanceM } from '@/domain/geodesy/geodesic';
import { wktOfCode } from './catalogue';
import { readSheet } from '@test/firstSheet';

/** Where the page's origin lies, when it is at `grid` in this projection. */
async function placeInOgc(projection, grid, { description = '', unit = 1 } = {}) {
  const placing = `/CTM [${unit} 0 0 ${unit} ${grid.join(' ')}]`;
  const file = buildPdf({ entries: `/LGIDict ${lgiDict({ projection, placing, description })}` });
  return (await readSheet(file)).placement.toWgs84([0, 0]);
}

/** Where the bottom left corner lies, when the file has it at `lat` and `lon`. */
async function placeInIso(gcs, lat, lon) {
  const gpts = [lat, lon, lat + 0.01, lon, lat + 0.01, lon + 0.01, lat, lon + 0.01];
  return (await readSheet(buildPdf({ entries: `/VP [${viewport({ gcs, gpts })}]` }))).placement.toWgs84([40, 110]);
}

const expectNear = (place, [lat, lon], withinM) => expect(distanceM(place, { lat, lon })).toBeLessThan(withinM);

const geogcs = (name, datum, ellipsoid, more = '') =>
  `GEOGCS["${name}",DATUM["${datum}",SPHEROID["x",${ellipsoid}]${more}],PRIMEM["Greenwich",0],UNIT["degree",0.0174532925199433]]`;

describe("OGC's projection codes", () => {
  const ORIGIN = '/OriginLatitude (40) /CentralMeridian (10)';
  const MERIDIAN = '/CentralMeridian 10';
  const CONE = '/OriginLatitude 23 /CentralMeridian -96 /StandardParallelOne 29.5 /StandardParallelTwo 45.5';
  const LINE = '/OriginLatitude 40 /LatitudeOne 38 /LongitudeOne 8 /LatitudeTwo 43 /LongitudeTwo 12';
  const [NEAR, FAR] = [
    [3e5, 2e5],
    [3e5, 2e6],
  ];

  test.each([
    ['AC', CONE, [1e6, 2e6], [40.4481801, -84.0773326]],
    ['AL', ORIGIN, NEAR, [41.7456267, 13.6071053]],
    ['BF', ORIGIN, NEAR, [41.7463164, 13.6076628]],
    ['CP', `${MERIDIAN} /StandardParallel 40`, FAR, [17.9663057, 13.518002]],
    ['CS', ORIGIN, [1e5, 2e5], [41.7946572, 11.2031685]],
    ['ED', MERIDIAN, FAR, [15.8835517, 13.1540189]],
    ['GN', ORIGIN, NEAR, [41.7395565, 13.6082903]],
    ['LE', CONE, [1e6, 2e6], [40.4784826, -84.0738406]],
    ['LI', ORIGIN, FAR, [14.0105258, 13.5131333]],
    ['MC', ORIGIN, FAR, [22.9323862, 13.5131333]],
    ['MH', MERIDIAN, FAR, [17.8002718, 12.6979618]],
    ['MP', MERIDIAN, FAR, [16.2591688, 13.0697428]],
    ['OC', LINE, NEAR, [41.7448933, 13.1232815]],
    ['OD', ORIGIN, NEAR, [41.7465291, 13.609077]],
    ['PG', '/LatitudeTrueScale -71 /LongitudeDownFromPole 10', FAR, [-71.5416187, 18.5307656]],
    ['PH', ORIGIN, NEAR, [41.7443329, 13.6076245]],
    ['SA', MERIDIAN, FAR, [18.0814781, 12.8340323]],
    ['SD', ORIGIN, NEAR, [41.7453081, 13.6057515]],
    ['TC', ORIGIN, NEAR, [41.7443223, 13.6062936]],
    ['UP', '/Hemisphere (N)', [2.3e6, 1e6], [80.6165177, 16.6992442]],
    ['UT', '/Zone (22) /Hemisphere (S)', [3e5, 7e6], [-27.1079795, -53.0175057]],
    ['VA', MERIDIAN, FAR, [17.8082024, 12.7251661]],
  ])('%s', async (code, parameters, grid, place) =>
    expectNear(await placeInOgc(`/ProjectionType (${code}) /Datum (WGE) ${parameters}`, grid), place, 0.2),
  );

  test.each([
    ['NT', '/Datum (GEO)', [2.6e6, 6e6], [-41.2017458, 174.0732613]],
    ['SPCS', '/Datum (NAR-C) /Zone 3200', [6e5, 2e5], [35.5528817, -79.1059041]],
    ['SPCS', '/Datum (NAS-B) /Zone 4204', [609601.219, 152400.305], [29.2087501, -99.000337]],
  ])('%s with %s', async (code, parameters, grid, place) =>
    expectNear(await placeInOgc(`/ProjectionType (${code}) ${parameters}`, grid), place, 5),
  );

  describe('in feet', () => {
    const CAROLINA = `/ProjectionType (LE) /Datum (NAR) /OriginLatitude 33.75 /CentralMeridian -79
      /StandardParallelOne 36.1666666667 /StandardParallelTwo 34.3333333333`;
    const [METRES, FEET] = [
      [6e5, 2e5],
      [1968500, 656166.667],
    ];
    test.each([
      ['as TerraGo writes them', '/Units (USSF) /FalseEasting 2000000', METRES, ''],
      ['as GDAL writes them', '/FalseEasting 609601.2192', FEET, 'NAD83 / North Carolina (ftUS)'],
      ['with WKT', `/WKT (${wktOfCode(2264)})`, FEET, ''],
    ])('%s', async (_, parameters, grid, description) =>
      expectNear(await placeInOgc(`${CAROLINA} ${parameters}`, grid, { description }), [35.5528817, -79.1059041], 0.1),
    );
  });
});

describe("GDAL's frames with no WKT are completed from EPSG's name for the system", () => {
  const datum = (name, axes = '/SemiMajorAxis 6378137 /InvFlattening 298.257222101') =>
    `/Datum << /Description (${name}) /Ellipsoid << ${axes} >> >>`;
  const BESSEL = '/SemiMajorAxis 6377397.155 /InvFlattening 299.1528128';
  const KANSAS = `/ProjectionType (TC) ${datum('NAD83_2011')} /CentralMeridian -101.416666667 /OriginLatitude 36.75
    /ScaleFactor 1.00014 /FalseEasting 3810007.62`;
  const CAYMAN = `/ProjectionType (LE) ${datum('CIGD11')} /Units (FT) /CentralMeridian -80.566666667 /FalseEasting 899160
    /FalseNorthing 579120 /OriginLatitude 19.333333333 /StandardParallelOne 19.333333333 /StandardParallelTwo 19.7`;
  const UNWRITTEN = `/ProjectionType (GEOGRAPHIC) ${datum('x')} /Units (M)`;

  test.each([
    ['NAD83(2011) / KS RCS zone 12', KANSAS, [12460000, 394000], [37.8318366, -101.5551416]],
    ['Cayman Islands National Grid 2011', CAYMAN, [2745000, 1820000], [19.1120765, -81.1604902]],
    [
      'WGS 84 / TM Zone 20N (ftUS)',
      '/ProjectionType (UT) /Zone 20 /Hemisphere (N) /Datum (WGE)',
      [2e6, 4e6],
      [11.0274886, -61.9966834],
    ],
    [
      'NAD27 / UTM zone 11N',
      '/ProjectionType (UT) /Zone 11 /Hemisphere (N) /Datum (NAS)',
      [4e5, 4e6],
      [36.1413419, -118.1123931],
    ],
    ['NAD83 / Conus Albers', UNWRITTEN, [1e6, 2e6], [40.4481801, -84.0773326]],
    ['Amersfoort / RD New', UNWRITTEN, [1.4e5, 4.6e5], [52.1280053, 5.1681478]],
    [
      'MGI (Ferro) / Austria GK Central Zone',
      `/ProjectionType (TC) ${datum('MGI_Ferro', BESSEL)} /Units (M) /CentralMeridian 31 /FalseNorthing -5000000`,
      [200, 270000],
      [47.5687494, 13.3352474],
    ],
  ])('%s', async (description, projection, grid, place) =>
    expectNear(await placeInOgc(projection, grid, { description }), place, 3),
  );

  test.each([
    ['unknown', KANSAS, 'metres or feet'],
    ['NAD83 / Unlisted Albers', UNWRITTEN, 'its projection, “NAD83 / Unlisted Albers”'],
  ])('%s is refused, not guessed', (description, projection, words) =>
    expect(placeInOgc(projection, [5e5, 4e5], { description })).rejects.toThrow(words),
  );
});

describe('datum shifts', () => {
  describe.each([
    ['EPSG code', (code) => `/EPSG ${code}`],
    ["Esri's WKT", (code) => `/WKT (${wktOfCode(code)})`],
  ])('by %s', (_, gcsOf) => {
    test.each([
      ['SAD69', 4618, -25, -51, [-25.0004818, -51.0004943]],
      ['NAD27 in California', 4267, 36, -119, [35.999955, -119.0009325]],
      ['NAD27 in Alaska', 4267, 62, -150, [61.9994518, -150.0022789]],
      ['Córrego Alegre', 4225, -20, -45, [-20.000321, -45.0002552]],
      ['OSGB36', 4277, 52, -1, [52.0004396, -1.0015262]],
      ['ED50 in Spain', 4230, 40, -3, [39.9988116, -3.0012836]],
      ['GGRS87', 4121, 38, 23, [38.0026092, 23.001673]],
      ['MGI in Austria', 4312, 47.5, 15, [47.4995339, 14.9990316]],
      ['AGD66', 4202, -35, 146, [-34.9984686, 146.0012527]],
      ['Korean 1985', 4162, 36, 127, [36.0029759, 126.997912]],
      ['IG05/12', 6990, 32, 35, [32.0003693, 35.0006995]],
      ['SIRGAS 2000', 4674, -25, -51, [-25, -51]],
    ])('%s', async (__, code, lat, lon, place) => expectNear(await placeInIso(gcsOf(code), lat, lon), place, 2));
  });

  test.each([
    ['South_American_Datum_1969', '6378160,298.25', -25, -51, [-25.0004818, -51.0004943]],
    ['Ordnance_Survey_of_Great_Britain_1936', '6377563.396,299.3249646', 52, -1, [52.0004396, -1.0015262]],
    ['Israel_1993', '6378137,298.257222101', 32, 35, [32.0003693, 35.0006995]],
  ])("by OGC's name %s", async (name, ellipsoid, lat, lon, place) =>
    expectNear(await placeInIso(`/WKT (${geogcs('x', name, ellipsoid)})`, lat, lon), place, 2),
  );

  test("by the file's own parameters, in either encoding", async () => {
    const wkt = geogcs('x', 'unknown', '6378160,298.25', ',TOWGS84[-67.35,3.88,-38.22,0,0,0,0]');
    const datum = '<< /Ellipsoid (SA) /ToWGS84 << /dx (-67.35) /dy 3.88 /dz -38.22 >> >>';
    expectNear(await placeInIso(`/WKT (${wkt})`, -25, -51), [-25.0004818, -51.0004943], 1);
    const inOgc = await placeInOgc(`/ProjectionType (GEOGRAPHIC) /Datum ${datum}`, [-51, -25], { unit: 0.0001 });
    expectNear(inOgc, [-25.0004818, -51.0004943], 1);
  });
});

test('Web Mercator is laid on a sphere, in each of its spellings', async () => {
  const base = geogcs('WGS 84', 'WGS_1984', '6378137,298.257223563');
  const gdal = `PROJCS["WGS 84 / Pseudo-Mercator",${base},PROJECTION["Mercator_1SP"],UNIT["metre",1]]`;
  for (const wkt of [gdal, wktOfCode(3857), wktOfCode(102113)]) {
    expectNear(await placeInOgc(`/WKT (${wkt})`, [0, 6446275.841]), [50, 0], 0.01);
  }
});

test('WKT 2 is read with the units of its parameters', async () => {
  const degree = 'ANGLEUNIT["degree",0.0174532925199433]';
  const wkt = `PROJCRS["x",BASEGEOGCRS["WGS 84",ENSEMBLE["World Geodetic System 1984 ensemble",
    ELLIPSOID["WGS 84",6378137,298.257223563,LENGTHUNIT["metre",1]]],PRIMEM["Greenwich",0,${degree}]],
    CONVERSION["x",METHOD["Transverse Mercator"],PARAMETER["Latitude of natural origin",40,${degree}],
    PARAMETER["Longitude of natural origin",10,${degree}],PARAMETER["False easting",100,LENGTHUNIT["kilometre",1000]]],
    CS[Cartesian,2],AXIS["(E)",east,LENGTHUNIT["metre",1]]]`;
  expectNear(await placeInOgc(`/WKT (${wkt})`, [4e5, 2e5]), [41.7443223, 13.6062936], 0.1);
});

test.each([
  ['its projection, “Winkel_Tripel”', () => placeInIso('/EPSG 54042', 10, 10)],
  ['its projection, “EPSG:999999”', () => placeInIso('/EPSG 999999', 10, 10)],
  ['its projection, “NY”', () => placeInOgc('/ProjectionType (NY) /Datum (WGE)', [0, 0])],
  ['its datum, “OHI-M”', () => placeInOgc('/ProjectionType (GEOGRAPHIC) /Datum (OHI-M)', [0, 0])],
  ['its datum, “Old_Farm”', () => placeInIso(`/WKT (${geogcs('x', 'Old_Farm', '6378388,297')})`, 10, 10)],
  ['its datum, “Zeros”', () => placeInIso(`/WKT (${geogcs('x', 'Zeros', '6378388,297', ',TOWGS84[0,0,0]')})`, 10, 10)],
  ['its datum, “D_Moon_2000”', () => placeInIso('/EPSG 104903', 10, 10)],
])('what cannot be placed is refused by name: %s', (words, place) => expect(place()).rejects.toThrow(words));
