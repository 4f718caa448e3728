import { writeKml, type Filed } from '@/domain/kml/document';
import { kmlFileName } from '@/domain/kml/fileName';
import { quoted } from '@/domain/library/wording';
import type { Units } from '@/domain/units';
import { read } from '@/services/storage/database';
import { readFolderMeasurements } from '@/services/storage/library/measurements';
import { readPoints } from '@/services/storage/points';
import type { NamedNode } from '@/types/library';
import type { Measurement, Point } from '@/types/measurement';
import { Refusal } from '@/utils/refusal';
import { shareFile } from './shareFile';

/** A read of its own for each measurement, so that a long export never holds up a recording. */
async function pointsOf(id: string): Promise<Point[]> {
  const points = await read((sql) => readPoints(sql, id));
  if (points.length === 0) throw new Refusal('A measurement was deleted while the file was being made');
  return points;
}

const shareKml = (name: string, measurements: Filed[], units: Units) =>
  shareFile({
    name: kmlFileName(name),
    mimeType: 'application/vnd.google-earth.kml+xml',
    uti: 'com.google.earth.kml',
    compose: (append) => writeKml({ name, measurements, units, pointsOf }, append),
  });

export const shareMeasurement = (measurement: Measurement, units: Units): Promise<void> =>
  shareKml(measurement.name, [{ ...measurement, path: [] }], units);

export async function shareFolder(account: string, folder: NamedNode, units: Units): Promise<void> {
  const found = await read((sql) => readFolderMeasurements(sql, account, folder.id));
  if (found.length === 0) throw new Refusal(`${quoted(folder.name)} holds no measurements to share`);
  const measurements = found.map((measurement) => ({ ...measurement, path: [folder, ...measurement.path] }));
  await shareKml(folder.name, measurements, units);
}
