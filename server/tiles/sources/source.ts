import { MAX_LAT } from '@field-mapping/contract/mercator';
import type { TileId } from '@field-mapping/contract/tiles';
import type { SourceTile } from '../picture';

export const WHOLE_WORLD = { north: MAX_LAT, south: -MAX_LAT, east: 180, west: -180 };

/** Where a layer's tiles come from. Its errors can be logged, since they hold no address. */
export interface TileSource {
  /** Whether reading is a request to somebody else's server. */
  remote: boolean;
  minZoom: number;
  maxZoom: number;
  /** Degrees; `east` passes 180 across the antimeridian. */
  bounds: typeof WHOLE_WORLD;
  /** May be HTML. */
  attribution: string;
  /** Differs whenever the tiles may. Can hold a secret. */
  identity: string;
  /** One tile to check the source by, where that costs no request. */
  sample?: SourceTile;
  /** Null where the source has no tile. */
  read(tile: TileId): Promise<SourceTile | null>;
  close?(): void;
}
