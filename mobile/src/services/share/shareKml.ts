import { writeKml, type Filed } from '@/domain/kml/document';
import { kmlFileName } from '@/domain/kml/fileName';
import { quoted } from '@/domain/library/wording';
import type { Units } from '@/domain/units';
import { read } from '@/services/storage/database';
import { readFolderMeasurements } from '@/services/storage/library/measurements';
import { readParts } from '@/services/storage/shapes';
import { completeHeights } from '@/services/terrain/completeHeights';
import type { NamedNode } from '@/types/library';
import type { Measurement } from '@/types/measurement';
import type { Part, Shape } from '@/types/shape';
import { Refusal } from '@/utils/refusal';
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
function createPointReader() {
  let stalled = false;
  return async ({ shapeId }: Measurement): Promise<Part[]> => {
    const parts = await read((sql) => readParts(sql, shapeId));
    if (!parts[0]) throw new Refusal('A measurement was deleted while the file was being made.');
    if (stalled) return parts;
    const completed = await withHeights({ id: shapeId, parts });
    stalled = !completed;
    return completed ?? parts;
  };
}

const shareKml = (name: string, measurements: Filed[], units: Units) =>
  shareFile({
    name: kmlFileName(name),
    mimeType: 'application/vnd.google-earth.kml+xml',
    uti: 'com.google.earth.kml',
    compose: (append) => writeKml({ name, measurements, units, partsOf: createPointReader() }, append),
  });

export const shareMeasurement = (measurement: Measurement, units: Units): Promise<void> =>
  shareKml(measurement.name, [{ ...measurement, path: [] }], units);

export async function shareFolder(account: string, folder: NamedNode, units: Units): Promise<void> {
  const found = await read((sql) => readFolderMeasurements(sql, account, folder.id));
  if (found.length === 0) throw new Refusal(`${quoted(folder.name)} holds no measurements to share.`);
  const measurements = found.map((measurement) => ({ ...measurement, path: [folder, ...measurement.path] }));
  await shareKml(folder.name, measurements, units);
}
