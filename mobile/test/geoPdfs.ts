// Small PDFs, written byte by byte, for the unit, phone and browser tests and the bench.
import proj4 from 'proj4';

interface Picture {
  width: number;
  height: number;
  /** Raw RGB, or as `filter` says. */
  data: Buffer;
  filter?: string;
  /** Its transparency: a byte for each pixel, under the same filter. */
  alpha?: Buffer;
}

interface PageSpec {
  /** Dictionary entries, such as a georeference. */
  entries?: string;
  mediaBox?: number[];
  content?: string;
  /** Named /Im0, /Im1 and so on. */
  pictures?: Picture[];
}

export function buildPdf(...pages: PageSpec[]): Buffer {
  const objects: (string | Buffer)[][] = [['<< /Type /Catalog /Pages 2 0 R >>'], []];
  const add = (...parts) => `${objects.push(parts)} 0 R`;
  const addStream = (entries, data) => add(`<< ${entries} /Length ${data.length} >>\nstream\n`, data, '\nendstream');

  const kids = pages.map(({ entries = '', mediaBox = [0, 0, 690, 540], content = '0 0 9 9 re f', pictures = [] }) => {
    const named = pictures.map(({ width, height, data, filter, alpha }, i) => {
      const kind = `/Subtype /Image /Width ${width} /Height ${height} /BitsPerComponent 8 ${filter ? `/Filter /${filter}` : ''}`;
      const mask = alpha ? `/SMask ${addStream(`${kind} /ColorSpace /DeviceGray`, alpha)}` : '';
      return `/Im${i} ${addStream(`${kind} /ColorSpace /DeviceRGB ${mask}`, data)}`;
    });
    const font = '/Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >>';
    return add(
      `<< /Type /Page /Parent 2 0 R /MediaBox [${mediaBox.join(' ')}] /Contents ${addStream('', content)}
       /Resources << ${font} /XObject << ${named.join(' ')} >> >> ${entries} >>`,
    );
  });
  objects[1] = [`<< /Type /Pages /Count ${kids.length} /Kids [${kids.join(' ')}] >>`];

  const parts = [Buffer.from('%PDF-1.7\n')];
  const written = () => parts.reduce((sum, part) => sum + part.length, 0);
  const table = objects.map((object, i) => {
    const row = `${String(written()).padStart(10, '0')} 00000 n \n`;
    parts.push(...[`${i + 1} 0 obj\n`, ...object, '\nendobj\n'].map((part) => Buffer.from(part)));
    return row;
  });
  const size = objects.length + 1;
  const end = `xref\n0 ${size}\n0000000000 65535 f \n${table.join('')}trailer\n<< /Size ${size} /Root 1 0 R >>`;
  return Buffer.concat([...parts, Buffer.from(`${end}\nstartxref\n${written()}\n%%EOF\n`)]);
}

export const FRAME = [40, 110, 540, 510];

/** An ISO 32000 viewport. `gpts` are latitude and longitude, by default of the corners clockwise from the bottom left. */
export const viewport = ({ gcs, gpts, box = FRAME, lpts = [0, 0, 0, 1, 1, 1, 1, 0], extra = '' }) =>
  `<< /Type /Viewport /BBox [${box.join(' ')}] /Measure << /Type /Measure /Subtype /GEO /GCS << ${gcs} >>
   /LPTS [${lpts.join(' ')}] /GPTS [${gpts.flat().join(' ')}] ${extra} >> >>`;

/** An OGC map frame. */
export const lgiDict = ({ projection, placing, neatline = FRAME, description = '' }) =>
  `<< /Type /LGIDict /Version (2.1) /Description (${description}) /Neatline [${neatline.join(' ')}] ${placing}
   /Projection << /Type /Projection ${projection} >> >>`;

const utm14 = proj4('EPSG:32614', 'WGS84');

export function placeInUtm14(east, north) {
  const [lon, lat] = utm14.forward([east, north]);
  return { lat, lon };
}

/** A sheet in UTM zone 14N, whose frame is `widthM` across, centred on `centre` and turned anticlockwise. */
export function utmSheet({ centre = { lat: 47.0204, lon: -99.1548 }, widthM = 3000, turnDeg = 0, box = FRAME } = {}) {
  const [left, bottom, right, top] = box;
  const [east, north] = utm14.inverse([centre.lon, centre.lat]);
  const [cos, sin] = [Math.cos, Math.sin].map((f) => (f((turnDeg * Math.PI) / 180) * widthM) / (right - left));
  const ctm = [cos, sin, -sin, cos];
  const gridOf = (x, y) => {
    const [dx, dy] = [x - (left + right) / 2, y - (bottom + top) / 2];
    return [east + cos * dx - sin * dy, north + sin * dx + cos * dy];
  };
  const placeOf = (x, y) => placeInUtm14(...gridOf(x, y));
  const gpts = [placeOf(left, bottom), placeOf(left, top), placeOf(right, top), placeOf(right, bottom)].map(
    ({ lat, lon }) => [lat, lon],
  );
  const projection = '/ProjectionType (UT) /Zone 14 /Hemisphere (N) /Datum (WGE)';
  const placing = `/CTM [${[...ctm, ...gridOf(0, 0)].map((value) => `(${value})`).join(' ')}]`;
  const [isoFrame, ogcFrame] = [
    viewport({ gcs: '/EPSG 32614', gpts, box }),
    lgiDict({ projection, placing, neatline: box }),
  ];
  return { placeOf, gpts, isoFrame, ogcFrame, iso: `/VP [${isoFrame}]`, ogc: `/LGIDict ${ogcFrame}` };
}
