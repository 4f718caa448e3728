import { writeKml, type Filed } from '@/domain/kml/document';
import { kmlFileName } from '@/domain/kml/fileName';
import { quoted } from '@/domain/library/wording';
import type { Units } from '@/domain/units';
import { read } from '@/services/storage/database';
import { readFolderMeasurements } from '@/services/storage/library/measurements';
import { readPoints } from '@/services/storage/points';
import { completeHeights } from '@/services/terrain/completeHeights';
import type { NamedNode } from '@/types/library';
import type { Measurement, Point } from '@/types/measurement';
import { Refusal } from '@/utils/refusal';
import { shareFile } from './shareFile';

/** A connection that stalls for this long is not waited on again, since sharing needs none. */
const TERRAIN_WAIT_MS = 4000;

/** `null` if the terrain has not answered in time. */
const withHeights = (id: string, points: Point[]) =>
  new Promise<Point[] | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), TERRAIN_WAIT_MS);
    void completeHeights(id, points)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });

/** A read of its own for each measurement, so that a long export never holds up a recording. */
function createPointReader() {
  let stalled = false;
  return async ({ id, method }: Measurement): Promise<Point[]> => {
    const points = await read((sql) => readPoints(sql, id));
    if (points.length === 0) throw new Refusal('A measurement was deleted while the file was being made.');
    if (method !== 'manual' || stalled) return points;
    const completed = await withHeights(id, points);
    stalled = !completed;
    return completed ?? points;
  };
}

const shareKml = (name: string, measurements: Filed[], units: Units) =>
  shareFile({
    name: kmlFileName(name),
    mimeType: 'application/vnd.google-earth.kml+xml',
    uti: 'com.google.earth.kml',
    compose: (append) => writeKml({ name, measurements, units, pointsOf: createPointReader() }, append),
  });

export const shareMeasurement = (measurement: Measurement, units: Units): Promise<void> =>
  shareKml(measurement.name, [{ ...measurement, path: [] }], units);

export async function shareFolder(account: string, folder: NamedNode, units: Units): Promise<void> {
  const found = await read((sql) => readFolderMeasurements(sql, account, folder.id));
  if (found.length === 0) throw new Refusal(`${quoted(folder.name)} holds no measurements to share.`);
  const measurements = found.map((measurement) => ({ ...measurement, path: [folder, ...measurement.path] }));
  await shareKml(folder.name, measurements, units);
}
