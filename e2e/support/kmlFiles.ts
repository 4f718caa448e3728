import { createRequire } from 'node:module';

export const { FARM_KML, kml, line, manyFields, PIN, placemark, squareTuples, tag, zipOf } = createRequire(
  import.meta.url,
)('../../mobile/test/kmlFiles');
