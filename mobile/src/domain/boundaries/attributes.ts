// Which of a shape's attributes are worth keeping in its notes.
import { EXPORTED_FIELDS } from '@/domain/kml/dataFields';
import { NOTES_KEY } from '@/domain/kml/text';

const BOOKKEEPING = new RegExp(
  `^(${[
    // Row numbers and sizes that a GIS or a database keeps.
    '(ogc_|orig_)?fid(_.*)?|o(bject)?id(_\\d*)?|gid|globalid|gml_id|(shape_*|st_)(st)?(area|len|le_|ar_).*',
    // What a KML leaves when it is converted.
    'altitudemo(de)?|tessellate|extrude|visibility|draworder|icon.*|style(url|hash|maphash)|snippet',
    // Colours, in GeoJSON's simplestyle.
    'stroke(-.*)?|fill(-.*)?|marker-.*',
  ].join('|')})$`,
  'i',
);

export const isBookkeeping = (key: string): boolean => BOOKKEEPING.test(key);

/** Of a trimmed value. ArcGIS writes "<Null>". */
export const isEmpty = (value: string): boolean => /^(<?null>?)?$/i.test(value);

/** A shapefile cuts a key to ten letters. */
const isKey = (key: string, whole: string) => key.slice(0, 10).toLowerCase() === whole.slice(0, 10);

/**
 * Separates the shape's notes, which some formats hold as an attribute, from the other attributes worth keeping.
 * `exportedNotes` is given only in a file that this app wrote, whose figures would only repeat the measurement's.
 */
export function sortAttributes(attributes: Map<string, string>) {
  const all = [...attributes];
  const exportedNotes = all.find(([key]) => isKey(key, NOTES_KEY))?.[1];
  const description = all.find(([key]) => isKey(key, 'description'))?.[1];
  const notOthers = ['description', ...(exportedNotes === undefined ? [] : [NOTES_KEY, ...EXPORTED_FIELDS])];
  const others = all.filter(
    ([key, value]) => !isEmpty(value.trim()) && !isBookkeeping(key) && !notOthers.some((whole) => isKey(key, whole)),
  );
  return { exportedNotes, description, others };
}
