import { fileNameOf } from '@/domain/fileName';
import { groupByFolder, inFolderOrder } from '@/domain/folderGroups';
import { writeKml } from '@/domain/kml/document';
import { createPartsReader } from '@/services/storage/partsReader';
import { completeHeights } from '@/services/terrain/completeHeights';
import { findTerrain } from '@/services/terrain/elevations';
import type { Measurement } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { inTime } from '@/utils/inTime';
import { createTimeSlicer } from '@/utils/timeSlices';
import { readChosenRows, type ShareRequest } from './chosenRows';
import { shareFile } from './shareFile';

/** A connection that stalls for this long is not waited on again, since sharing needs none. */
const TERRAIN_WAIT_MS = 4000;

/** Reads each measurement's points, with the heights that they still lack. */
function createHeightsReader(measurements: Measurement[], signal?: AbortSignal) {
  const readParts = createPartsReader(measurements);
  const pause = createTimeSlicer(signal);
  const terrain = findTerrain();
  let stalled = false;
  return async (measurement: Measurement): Promise<Part[]> => {
    const parts = await readParts(measurement);
    const completed = stalled
      ? null
      : await inTime(completeHeights({ id: measurement.shapeId, parts }, terrain), TERRAIN_WAIT_MS);
    stalled = !completed;
    await pause();
    return completed ?? parts;
  };
}

export async function shareKml(request: ShareRequest): Promise<void> {
  const { units, signal } = request;
  const chosen = await readChosenRows(request);
  const partsOf = createHeightsReader(inFolderOrder(groupByFolder(chosen.measurements, chosen.level)), signal);
  await shareFile({
    name: fileNameOf(chosen.name, 'kml'),
    mimeType: 'application/vnd.google-earth.kml+xml',
    uti: 'com.google.earth.kml',
    compose: (append) => writeKml({ ...chosen, units, partsOf }, append),
  });
}
