import { PdfString, type PdfDict } from '@libpdf/core';
import { boundsInView, toPlace } from '@/domain/map/viewport';
import type { Size, Viewport } from '@/types/map';
import { dictOf } from './pdfObject';
import type { Rect } from './pen';

/** Bottom left, top left, top right and bottom right. */
const CORNERS = [
  [0, 0],
  [0, 1],
  [1, 1],
  [1, 0],
] as const;

/** In Esri's spelling, which is the one that map apps know. */
const webMercator = (name: string, meridian: number) =>
  `PROJCS["${name}",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],` +
  'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Mercator_Auxiliary_Sphere"],' +
  `PARAMETER["False_Easting",0.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",${meridian}],` +
  'PARAMETER["Standard_Parallel_1",0.0],PARAMETER["Auxiliary_Sphere_Type",0.0],UNIT["Meter",1.0]]';

/** The usual projection is torn at the antimeridian, so a map across it takes its own central meridian. */
function coordinateSystem(view: Viewport): Record<string, string | number | PdfString> {
  return boundsInView(view).east > 180
    ? { Type: 'PROJCS', WKT: PdfString.fromString(webMercator('Mercator_Centred_On_Map', view.lon)) }
    : {
        Type: 'PROJCS',
        EPSG: 3857,
        WKT: PdfString.fromString(webMercator('WGS_1984_Web_Mercator_Auxiliary_Sphere', 0)),
      };
}

/** The geospatial viewport of ISO 32000 that ties `frame` to the ground that `view` shows. */
export function viewportOf(view: Viewport, frame: Rect, paper: Size): PdfDict {
  const places = CORNERS.map(([across, up]) => toPlace(view, { x: across * view.width, y: (1 - up) * view.height }));
  const top = paper.height - frame.y;
  return dictOf({
    Type: 'Viewport',
    Name: PdfString.fromString('Map'),
    BBox: [frame.x, top - frame.height, frame.x + frame.width, top],
    Measure: {
      Type: 'Measure',
      Subtype: 'GEO',
      Bounds: CORNERS.flat(),
      LPTS: CORNERS.flat(),
      GPTS: places.flatMap(({ lat, lon }) => [lat, lon]),
      GCS: coordinateSystem(view),
    },
  });
}
