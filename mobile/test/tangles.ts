import fc from 'fast-check';

/** So few places make corners repeat and edges overlap. */
export const corner = fc.tuple(fc.nat(4), fc.nat(4)).map(([x, y]) => [25 * x, 25 * y]);

/** [outline, ...cutouts], each of which may cross itself and the others. */
export const tangledPart = fc.array(fc.array(corner, { minLength: 1, maxLength: 8 }), { minLength: 1, maxLength: 4 });
