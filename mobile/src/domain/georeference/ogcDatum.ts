import { wktOfCode } from './catalogue';
import type { Datum } from './datum';
import type { PdfValue } from './pdfValue';
import { PdfRefusal } from './refusals';
import { datumOfWkt } from './wkt';

/** The encoding's datum codes, with EPSG's. A suffix, as in NAS-C, names a region, which the map's place also tells. */
// prettier-ignore
const DATUM_CODES: Record<string, number> = {
  WE: 4326, WGE: 4326, WD: 4322, WGC: 4322, NAR: 4269, NAS: 4267, SIR: 4170, GDS: 4283, KGS: 4166,
  ADI: 4201, AFG: 4205, AIA: 4601, AIN: 4204, AMA: 4169, ANO: 4708, ARF: 4209, ARS: 4210, ASC: 4712, ASM: 4604,
  AUA: 4202, AUG: 4203, BAT: 4211, BER: 4216, BID: 4165, BOO: 4218, BUR: 4219, CAC: 4717, CAI: 4221, CAP: 4222,
  CCD: 4156, CGE: 4223, CHI: 4672, CHU: 4224, COA: 4225, DAL: 4155, EAS: 4719, EUR: 4230, EUS: 4668, FAH: 4232,
  GEO: 4272, GSE: 4613, GUA: 4675, HEN: 4255, HER: 4312, HIT: 4254, HJO: 4658, HKD: 4739, HTN: 4236, IDN: 4238,
  INF: 4239, ING: 4131, INH: 4240, IRL: 4299, KAN: 4244, KEA: 4245, LEH: 4250, LIB: 4251, LUZ: 4253, MAS: 4262,
  MER: 4261, MIK: 4256, MIN: 4263, MOD: 4265, MPO: 4266, MVS: 4731, NAH: 4270, NAP: 4271, NSD: 4307, OEG: 4229,
  OGB: 4277, OHA: 4135, PLN: 4728, POS: 4615, PRP: 4248, PTN: 4282, PUK: 4284, PUR: 4139, QAT: 4285, QUO: 4194,
  SAN: 4618, SAP: 4292, SCK: 4293, SPK: 4179, TAN: 4297, TIL: 4298, TOY: 4301, VOI: 4304, YAC: 4309, ZAN: 4311,
};

/** The semi-major axis in metres, and the inverse flattening. */
// prettier-ignore
const ELLIPSOID_CODES: Record<string, [number, number]> = {
  AA: [6377563.396, 299.3249646], AM: [6377340.189, 299.3249646], AN: [6378160, 298.25],
  BN: [6377483.865, 299.1528128], BR: [6377397.155, 299.1528128], CC: [6378206.4, 294.9786982],
  CD: [6378249.145, 293.465], EA: [6377276.345, 300.8017], EB: [6377298.556, 300.8017], EC: [6377301.243, 300.8017],
  ED: [6377295.664, 300.8017], EE: [6377304.063, 300.8017], EF: [6377309.613, 300.8017], FA: [6378155, 298.3],
  HE: [6378200, 298.3], HO: [6378270, 297], ID: [6378160, 298.247], IN: [6378388, 297], KA: [6378245, 298.3],
  RF: [6378137, 298.257222101], SA: [6378160, 298.25], WD: [6378135, 298.26], WE: [6378137, 298.257223563],
};

/** The dictionary has no place for a prime meridian, which shows only in a name such as "NTF (Paris)". */
const OTHER_MERIDIAN = /\((Athens|Bern|Bogota|Brussels|Ferro|Jakarta|Lisbon|Madrid|Oslo|Paris|Rome|Stockholm)\)/;

function datumOfCode(name: string | undefined): Datum {
  const code = DATUM_CODES[name?.toUpperCase().split('-')[0] ?? ''];
  const wkt = code && wktOfCode(code);
  if (!name || !wkt) throw new PdfRefusal('unknown_datum', name);
  return { ...datumOfWkt(wkt), names: [name], code };
}

function ellipsoidOf(ellipsoid: PdfValue): [number?, number?] {
  if (ellipsoid.text) return ELLIPSOID_CODES[ellipsoid.text.toUpperCase()] ?? [];
  const [major, minor] = [ellipsoid.at('SemiMajorAxis').number, ellipsoid.at('SemiMinorAxis').number];
  const fromAxes = major && minor && (major === minor ? 0 : major / (major - minor));
  return [major, ellipsoid.at('InvFlattening').number ?? fromAxes];
}

/** A code, or a dictionary. `systemName` is the frame's description, such as "SAD69 / UTM zone 22S". */
export function ogcDatum(datum: PdfValue, systemName: string): Datum {
  if (!datum.isDictionary) return datumOfCode(datum.text);
  const names = [datum.at('Description').text, systemName.split('/')[0]?.trim()].flatMap((name) => name || []);
  const [semiMajorM, inverseFlattening] = ellipsoidOf(datum.at('Ellipsoid'));
  if (!semiMajorM || inverseFlattening === undefined || OTHER_MERIDIAN.test(systemName))
    throw new PdfRefusal('unknown_datum', names[0]);
  const toWgs84 = ['dx', 'dy', 'dz', 'rx', 'ry', 'rz', 'sf'].map((key) => datum.at('ToWGS84').at(key).number ?? 0);
  return { names, semiMajorM, inverseFlattening, toWgs84 };
}
