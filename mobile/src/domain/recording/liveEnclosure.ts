import { enclose, type Enclosure } from '@/domain/geodesy/enclosure';
import { createFan } from '@/domain/geodesy/fan';
import { planeAt, type Plane } from '@/domain/geodesy/stereographic';
import type { LatLon } from '@/types/geometry';

/** Up to this many points, every point gets the exact figure. */
const ALWAYS_TRACED = 250;
/** Beyond that, each new point pays for this many vertices of a fresh trace, so a larger outline is traced less often. */
const VERTICES_PER_POINT = 40;
/** The copy of a very long track has long edges, which cost more: it waits until the track has grown by this share. */
const LEAST_GROWTH = 0.005;

/**
 * Follows the ground that a growing outline encloses, at a cost per point that does not grow with it. The area takes
 * in every point. The shading and the marks come from a simplified copy, traced now and then.
 */
export function createLiveEnclosure() {
  const fan = createFan();
  let plane: Plane | undefined;
  let count = 0;
  let dueAtCount = 0;
  let traced: Enclosure | null = null;

  return {
    add(place: LatLon): void {
      plane ??= planeAt(place);
      fan.add(plane.project(place));
      count++;
    },

    /** `outline` is a simplified copy of all the places added, and `signedAreaM2` is theirs exactly. */
    read(outline: LatLon[], signedAreaM2: number, accuracyM: number): Enclosure | null {
      if (count >= dueAtCount || count <= ALWAYS_TRACED) {
        traced = enclose(outline, accuracyM);
        dueAtCount = count + Math.max((traced?.effort ?? outline.length) / VERTICES_PER_POINT, count * LEAST_GROWTH);
      }
      if (count <= ALWAYS_TRACED) return traced;

      const windingM2 = Math.abs(signedAreaM2);
      const areaM2 = fan.groundM2(traced?.areaM2 ?? windingM2);
      if (traced) return { ...traced, areaM2: areaM2 ?? windingM2 };
      if (areaM2 === null) return null;
      // The outline has begun to cross itself since it was last traced.
      return { areaM2, sliverM2: 0, ground: [{ outer: outline.slice(), holes: [] }], effort: 0, marks: [] };
    },
  };
}
