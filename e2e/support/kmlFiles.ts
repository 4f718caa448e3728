import { createRequire } from 'node:module';

export const { FARM_KML, kml, line, manyFields, PIN, placemark, squareTuples, tag, zipOf } = createRequire(
  import.meta.url,
)('../../mobile/test/kmlFiles');

export const { FARM_GPX, FARM_LAYER, feature, geoJson, MANY_FIELDS_AS } = createRequire(import.meta.url)(
  '../../mobile/test/boundaryFiles',
);
