import { createRequire } from 'node:module';

export const { FARM_KML, kml, manyFields, PIN, placemark, tag, zipOf } = createRequire(import.meta.url)(
  '../../mobile/test/kmlFiles',
);
