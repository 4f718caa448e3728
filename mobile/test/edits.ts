import fc from 'fast-check';
import { byHand } from './tracks';

const RARE = [
  'insert',
  'move',
  'remove',
  'removeAfter',
  'removeBetween',
  'removeRing',
  'cutOut',
  'done',
  'clear',
  'undo',
];
const TYPES = [...RARE, ...RARE.map(() => 'add')];

/** Any edit, as a function of the sketch, so that it names points that are there. */
export const anyEdit = fc
  .tuple(fc.constantFrom(...TYPES), fc.nat(), fc.nat(), fc.nat(200), fc.nat(100), fc.boolean())
  .map(([type, first, second, eastM, northM, outer]) => ({ parts }) => {
    const [place] = byHand([[eastM, northM]]);
    const vertices = parts.flatMap(({ outline, cutouts }, part) =>
      [outline, ...cutouts].flatMap((points, ring) =>
        points.map((_, index) => ({ ring: { part, ring }, index, other: second % points.length })),
      ),
    );
    const { ring, index, other } = vertices[first % vertices.length] ?? {};
    if (index === other) return { type: 'add', place };
    return {
      type,
      ring,
      index,
      selection: { ring, indexes: [index, other], outer },
      ...(['add', 'insert', 'move'].includes(type) && { place }),
    };
  });
