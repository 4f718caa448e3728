import { z } from 'zod';

const layer = {
  /** Plain text, possibly empty. */
  attribution: z.string(),
  /** Changes when the backend is given another source, which outdates the tiles that a device has kept. */
  revision: z.string(),
};

export const tileInfoSchema = z.object({
  base: z.object({
    ...layer,
    /** False when the base map is only the built-in outline and grid. */
    imagery: z.boolean().optional(),
  }),
  /** Terrarium tiles: 8-bit PNG, in the source's own size. Null when the backend has no terrain. */
  terrain: z
    .object({
      ...layer,
      minZoom: z.int(),
      maxZoom: z.int(),
      /** Degrees; `east` passes 180 across the antimeridian. */
      bounds: z.object({ north: z.number(), south: z.number(), east: z.number(), west: z.number() }),
    })
    .nullable(),
});
export type TileInfo = z.infer<typeof tileInfoSchema>;
