import { formatNumber } from '@/domain/units';
import { Refusal } from '@/utils/refusal';

const MAX_FILE_MB = 100;
export const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;
export const MAX_SHAPES = 50_000;
export const MAX_SHAPE_POINTS = 100_000;
const MAX_TEXT_MB = 16;
/** The longest that one list of coordinates, or one description, may be. */
export const MAX_TEXT_LENGTH = MAX_TEXT_MB * 2 ** 20;

type Reason = 'not_kml' | 'damaged' | 'no_shapes' | 'bad_coordinates' | 'too_large';

/** Why nothing of a file is imported. */
export class BoundaryRefusal extends Refusal {
  readonly reason: Reason;

  constructor(reason: Reason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export const unknownFormat = () =>
  new BoundaryRefusal(
    'not_kml',
    'This file is not a GeoPDF, KML, KMZ, zipped shapefile, GeoJSON, GPX or backup. For a list of corners, paste its rows into Go to coordinates on the map.',
  );

export const loneShapefilePart = () =>
  new BoundaryRefusal(
    'not_kml',
    'This is only part of a shapefile. Zip the .shp, .shx, .dbf and .prj files of the same name together, and import the zip.',
  );

export const needsUnzipping = () =>
  new BoundaryRefusal('not_kml', 'This zip holds PDFs, or zips within zips. Unzip it, and import each file.');

export const damaged = () =>
  new BoundaryRefusal('damaged', 'This file is damaged or incomplete. Get a new copy and try again.');

export const noShapes = () =>
  new BoundaryRefusal(
    'no_shapes',
    'This file holds no areas or lines. Pins, pictures and links to other files are not imported.',
  );

export const badCoordinates = (tuple: string) =>
  new BoundaryRefusal(
    'bad_coordinates',
    `The coordinates “${tuple.slice(0, 60)}” are not a longitude and a latitude. Export the file again in degrees (WGS84), with decimal points.`,
  );

/** `missing` is what would have named the grid. */
export const unnamedGrid = (missing: string) =>
  new BoundaryRefusal(
    'bad_coordinates',
    `The coordinates are not degrees, and there is no ${missing} to say which grid they are in. Ask for the file with it, or in degrees (WGS84).`,
  );

export const cannotPlace = (cause: string) =>
  new BoundaryRefusal('bad_coordinates', `This file cannot be placed: ${cause}. Ask for it in degrees (WGS84).`);

export const tooManyBytes = () =>
  new BoundaryRefusal(
    'too_large',
    `A file of boundaries can be at most ${MAX_FILE_MB} MB unzipped. Split this file and import each piece.`,
  );

export const tooManyShapes = () =>
  new BoundaryRefusal(
    'too_large',
    `This file has more than ${formatNumber(MAX_SHAPES)} shapes. Split it and import each piece.`,
  );

export const tooManyPoints = () =>
  new BoundaryRefusal(
    'too_large',
    `A shape in this file has more than ${formatNumber(MAX_SHAPE_POINTS)} points. Simplify it and try again.`,
  );

export const tooMuchText = () =>
  new BoundaryRefusal(
    'too_large',
    `A shape in this file takes more than ${MAX_TEXT_MB} MB. Keep it to ${formatNumber(MAX_SHAPE_POINTS)} points and a short description.`,
  );

export const tooTangled = () =>
  new BoundaryRefusal(
    'too_large',
    'An outline in this file crosses itself too often to be measured. Check the order of its points.',
  );
