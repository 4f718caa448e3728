import type { Part, RingRef } from '@/types/shape';
import { measure } from './measure';
import { onePart, ringAt } from './parts';

/** A corner snapped onto an edge lies about this near it, so a strip this wide was not meant. */
const HAIRLINE_M = 0.001;

/** What a cut-out takes from its part, beyond what the part's other cut-outs take. */
export function cutoutRemoves(parts: Part[], ref: RingRef): 'nothing' | 'some' | 'everything' {
  const { outline, cutouts } = parts[ref.part]!;
  const others = cutouts.filter((_, index) => index !== ref.ring - 1);
  const before = measure('area', onePart(outline, others)).figures;
  const after = measure('area', onePart(outline, cutouts)).figures;
  const cutout = measure('area', onePart(ringAt(parts, ref))).figures;
  if (before.areaM2! - after.areaM2! <= HAIRLINE_M * cutout.perimeterM!) return 'nothing';
  return after.areaM2! <= HAIRLINE_M * after.perimeterM! ? 'everything' : 'some';
}
