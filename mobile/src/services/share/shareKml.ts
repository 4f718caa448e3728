import { fileNameOf } from '@/domain/fileName';
import { writeKml } from '@/domain/kml/document';
import { read } from '@/services/storage/database';
import { readParts } from '@/services/storage/shapes';
import { completeHeights } from '@/services/terrain/completeHeights';
import type { Measurement } from '@/types/measurement';
import type { Part, Shape } from '@/types/shape';
import { Refusal } from '@/utils/refusal';
import { createTimeSlicer } from '@/utils/timeSlices';
import { readChosenRows, type ShareRequest } from './chosenRows';
import { shareFile } from './shareFile';

/** A connection that stalls for this long is not waited on again, since sharing needs none. */
const TERRAIN_WAIT_MS = 4000;

/** `null` if the terrain has not answered in time. */
const withHeights = (shape: Shape) =>
  new Promise<Part[] | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), TERRAIN_WAIT_MS);
    void completeHeights(shape)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });

/** A read of its own for each measurement, so that a long export never holds up a recording. */
function createPartsReader(signal?: AbortSignal) {
  const pause = createTimeSlicer(signal);
  let stalled = false;
  return async ({ shapeId }: Measurement): Promise<Part[]> => {
    const parts = await read((sql) => readParts(sql, shapeId));
    if (!parts[0]) throw new Refusal('A measurement was deleted while the file was being made.');
    const completed = stalled ? null : await withHeights({ id: shapeId, parts });
    stalled = !completed;
    await pause();
    return completed ?? parts;
  };
}

export async function shareKml(request: ShareRequest): Promise<void> {
  const { units, signal } = request;
  const chosen = await readChosenRows(request);
  await shareFile({
    name: fileNameOf(chosen.name, 'kml'),
    mimeType: 'application/vnd.google-earth.kml+xml',
    uti: 'com.google.earth.kml',
    compose: (append) => writeKml({ ...chosen, units, partsOf: createPartsReader(signal) }, append),
  });
}
