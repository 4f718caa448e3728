import { randomUUID } from 'node:crypto';
import { measure } from '@/domain/geodesy/measure';
import { onePart } from '@/domain/geodesy/parts';
import { writeKml } from '@/domain/kml/document';
import { summaryOf } from '@/domain/shapeSummary';
import { write } from '@/services/storage/database';
import { insertMeasurement } from '@/services/storage/library/measurements';
import { writeShapes } from '@/services/storage/shapes';

/** A measurement of `points` as it would be saved, with the points beside it. */
export function measurementOf(kind, points, fields: Record<string, any> = {}) {
  const createdAt = '2027-01-06T12:00:00.000Z';
  const plain = {
    id: randomUUID(),
    shapeId: randomUUID(),
    folderId: null,
    name: 'Plot A',
    notes: '',
    method: 'manual',
    path: [],
    cutouts: [],
  };
  return {
    ...plain,
    kind,
    points,
    figures: measure(kind, onePart(points, fields.cutouts)).figures,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

export const streamKml = (measurements, take, units = 'metric') =>
  writeKml(
    {
      name: measurements[0].name,
      measurements,
      units,
      partsOf: async ({ points, cutouts }) => onePart(points, cutouts),
    },
    take,
  );

export async function kmlOf(measurements, units?) {
  let kml = '';
  await streamKml(measurements, (text) => (kml += text), units);
  return kml;
}

/** Saves a measurement of exactly these places, which may carry any of a point's other fields. Returns its id. */
export function storeMeasurement(account, kind, places, fields = {}) {
  const points = places.map((place) => ({ elevM: null, accuracyM: null, t: null, afterGap: false, ...place }));
  const measurement = measurementOf(kind, points, fields);
  const shape = { ...measurement, id: measurement.shapeId, parts: onePart(points, measurement.cutouts) };
  return write(['library'], async (sql) => {
    await writeShapes(sql, [shape]);
    await insertMeasurement(sql, account, { ...measurement, shape: summaryOf(shape) });
    return measurement.id;
  });
}
