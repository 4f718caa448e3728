import { cross, distance, type XY } from '@/domain/plane';
import type { Vertex } from './grid';

const SPIKE_RADIANS = 0.01;
/** The cosine of the sharpest turn that is mitred. The mitre of a sharper one would reach too far. */
const MITRE_LIMIT = -0.5;

/**
 * Moves each vertex within a square `size` units wide, by pseudo-random amounts that repeat, so that edges cross
 * cleanly or not at all. A spike's tip is doubled, or its two sides would be too close to tell apart there.
 */
export function perturbed(rings: Vertex[][], size: number): Vertex[][] {
  // The Park–Miller generator.
  let state = 1_234_567 + size;
  const shift = () => size * ((state = (state * 48_271) % 2_147_483_647) / 2_147_483_647 - 0.5);
  return rings.map((ring) => {
    const moved: Vertex[] = [];
    let before = ring.at(-1)!;
    ring.forEach((vertex, k) => {
      const { x, y, place } = vertex;
      const after = ring[k + 1] ?? ring[0]!;
      const dot = (x - before.x) * (after.x - x) + (y - before.y) * (after.y - y);
      const isSpike = dot < 0 && Math.abs(cross(before, vertex, after)) < -SPIKE_RADIANS * dot;
      if (isSpike) moved.push({ x: x + shift(), y: y + shift(), place });
      moved.push({ x: x + shift(), y: y + shift(), place });
      before = vertex;
    });
    return moved;
  });
}

function unitVector(from: XY, to: XY): XY {
  const length = distance(from, to);
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

/** The ring with every edge moved `by` units to its right. Corners are mitred, and sharp ones squared off. */
export function offset(ring: Vertex[], by: number): Vertex[] {
  const moved: Vertex[] = [];
  let into = unitVector(ring.at(-1)!, ring[0]!);
  ring.forEach((vertex, k) => {
    const { x, y, place } = vertex;
    const out = unitVector(vertex, ring[k + 1] ?? ring[0]!);
    const cosine = into.x * out.x + into.y * out.y;
    if (cosine > MITRE_LIMIT) {
      const scale = by / (1 + cosine);
      moved.push({ x: x + scale * (into.y + out.y), y: y - scale * (into.x + out.x), place });
    } else {
      const beyond = Math.abs(by);
      moved.push({ x: x + by * into.y + beyond * into.x, y: y - by * into.x + beyond * into.y, place });
      moved.push({ x: x + by * out.y - beyond * out.x, y: y - by * out.x - beyond * out.y, place });
    }
    into = out;
  });
  return moved;
}
