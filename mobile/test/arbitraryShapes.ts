import fc from 'fast-check';

/** With all 17 digits, as a tap on the map gives them. */
const degrees = (middle, spread) =>
  fc.integer({ min: -1e6, max: 1e6 }).map((n) => middle + (spread * n) / 1e6 / 1.000000007);

export const anyPoint = fc.record({
  lat: degrees(-22.7, 0.01),
  lon: degrees(-47.6, 0.01),
  elevM: fc.option(fc.integer({ min: -4000, max: 80000 }).map((n) => n / 10)),
  accuracyM: fc.option(fc.integer({ min: 1, max: 20 })),
  t: fc.option(fc.nat(1e6).map((ms) => new Date(1.8e12 + ms).toISOString())),
  afterGap: fc.boolean(),
});

const ring = fc.array(anyPoint, { minLength: 3, maxLength: 8 });

export const anyParts = fc.array(fc.record({ outline: ring, cutouts: fc.array(ring, { maxLength: 2 }) }), {
  minLength: 1,
  maxLength: 3,
});
