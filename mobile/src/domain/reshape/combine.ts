// What two or more shapes make together.
import type { Part } from '@/types/shape';
import { once } from '@/utils/once';
import { createRemover } from '../geodesy/cropping';
import { difference, union } from '../geodesy/overlay';
import { createPartMaker, netGround, SHARED_M } from './ground';

/** The ground that any of the shapes covers, without the borders that they share. Those that lie apart become parts. */
export const merged = (shapes: Part[][]): Part[] =>
  createPartMaker(shapes.flat())(union(shapes.map(netGround), SHARED_M).patches);

/** A shape less its neighbours, whose own points it takes along the new border. No parts if nothing is left. */
export function trimmed(shape: Part[], neighbours: Part[][]): Part[] {
  const { patches } = difference(netGround(shape), neighbours.map(netGround), SHARED_M);
  return createPartMaker(shape.concat(neighbours.flat()))(patches);
}

/** The ground that `shape` has in common with each of `others`; 0 where it is no more than a shared border. */
export function overlapsM2(shape: Part[], others: Part[][]): number[] {
  const ground = netGround(shape);
  const withoutShape = once(() => createRemover(ground, SHARED_M));
  return others.map(netGround).map((other) => {
    const [smaller, withoutLarger] =
      other.areaM2 < ground.areaM2 ? [other, withoutShape()] : [ground, createRemover(other, SHARED_M)];
    const commonM2 = smaller.areaM2 - withoutLarger(smaller).areaM2;
    return commonM2 > SHARED_M * Math.sqrt(smaller.areaM2) ? commonM2 : 0;
  });
}
