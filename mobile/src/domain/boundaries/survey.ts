import { isWorldSized, measure, type Measured } from '@/domain/geodesy/measure';
import { ringsOf } from '@/domain/geodesy/parts';
import { DamagedZip, TooManyFiles } from '@/domain/zip';
import type { ByteSource } from '@/types/files';
import type { LatLon } from '@/types/geometry';
import type { MeasurementKind } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { sumOf } from '@/utils/sumOf';
import type { FileFolder } from './feature';
import { labelsOf, type Labels } from './labels';
import { layersIn } from './layers';
import { createNamer } from './naming';
import { readLayers, type FileShape, type OnShapes } from './read';
import { BoundaryRefusal, damaged, noShapes, tooTangled } from './refusals';
import { addToTotals, emptyTotals, type Totals } from './summary';

interface MeasuredShape extends Labels {
  folder: FileFolder | null;
  kind: MeasurementKind;
  parts: Part[];
  measured: Measured;
}

/** A field has about 2. Crossings, and so the time to measure, grow with the square of it. */
const MAX_EDGES_ACROSS = 1000;

/** How many edges a meridian (`lon`) or a parallel (`lat`) through the rings meets, on average. */
function edgesAcross(rings: LatLon[][], axis: keyof LatLon): number {
  let [least, most, travel] = [Infinity, -Infinity, 0];
  for (const ring of rings) {
    let before = ring.at(-1)![axis];
    for (const { [axis]: at } of ring) {
      least = Math.min(least, at);
      most = Math.max(most, at);
      travel += Math.abs(at - before);
      before = at;
    }
  }
  return travel / (most - least);
}

/** True of thousands of points joined in the wrong order, which would keep a phone measuring for hours. */
function isTangled(polygons: Part[]): boolean {
  const rings = ringsOf('area', polygons);
  if (sumOf(rings, ({ length }) => length) <= MAX_EDGES_ACROSS) return false;
  return edgesAcross(rings, 'lon') > MAX_EDGES_ACROSS && edgesAcross(rings, 'lat') > MAX_EDGES_ACROSS;
}

/** `null`, and counted in `totals`, if it gives no measurement. */
function measureShape(shape: FileShape, totals: Totals) {
  const { polygons, lines } = shape.geometry();
  const kind: MeasurementKind = polygons.length > 0 ? 'area' : 'distance';
  const parts = kind === 'area' ? polygons : lines.map((outline) => ({ outline, cutouts: [] }));
  if (kind === 'area') totals.linesInAreas += lines.length;
  if (isTangled(polygons)) throw tooTangled();
  const measured = parts.length > 0 ? measure(kind, parts) : null;
  if (!measured) totals.tooFewPoints++;
  else if (isWorldSized(parts, measured.figures)) totals.worldSized++;
  else if (measured.figures.areaM2 === 0) totals.noGround++;
  else return { kind, parts, measured };
  return null;
}

const isHidden = (folder: FileFolder | null): boolean => !!folder && (folder.hidden || isHidden(folder.parent));

/** The shapes of a file up to this size are held in memory until they are measured. A larger one is read again. */
const BYTES_HELD = 10 * 2 ** 20;

async function survey(source: ByteSource, onPiece?: (share: number) => Promise<void>) {
  const { layers, otherFiles } = await layersIn(source);
  const learnt = new Map(
    layers.map((layer) => [layer, { folders: new Map<number, FileFolder>(), namer: createNamer() }]),
  );
  const isHeld = sumOf(layers, ({ sizeBytes }) => sizeBytes) <= BYTES_HELD;
  const held: Parameters<OnShapes>[] = [];
  let shapeCount = 0;
  const leftOut = await readLayers(layers, (shapes, share) => {
    for (const { layer, folder, attributes } of shapes) {
      const { folders, namer } = learnt.get(layer)!;
      if (folder) folders.set(folder.index, folder);
      namer.see(attributes);
    }
    shapeCount += shapes.length;
    if (isHeld) held.push([shapes, share]);
    return onPiece?.(share);
  });
  if (shapeCount === 0) throw noShapes();

  async function readAgain(onShapes: OnShapes): Promise<void> {
    if (held.length === 0) await readLayers(layers, onShapes);
    while (held.length > 0) await onShapes(...held.shift()!);
  }

  async function measureAll(onShapes: OnShapes<MeasuredShape>): Promise<Totals> {
    const totals = { ...emptyTotals(), ...leftOut, otherFiles: [...otherFiles, ...leftOut.otherFiles] };
    await readAgain((shapes, share) => {
      const kept: MeasuredShape[] = [];
      for (const shape of shapes) {
        const found = measureShape(shape, totals);
        if (!found) continue;
        const { folders, namer } = learnt.get(shape.layer)!;
        const folder = shape.folder && folders.get(shape.folder.index)!;
        const labels = labelsOf(shape, found.kind, namer.ranked());
        kept.push({ folder, ...found, ...labels });
        addToTotals(totals, labels, found.measured.figures);
        if (shape.hidden || isHidden(folder)) totals.hidden++;
      }
      return onShapes(kept, share);
    });
    if (totals.areas + totals.distances === 0) throw noShapes();
    return totals;
  }

  return { shapeCount, measureAll };
}

/**
 * Reads a KML, KMZ, zipped shapefile, GeoJSON or GPX through without measuring, so that a bad one is refused quickly,
 * every folder has its name, and the attribute that names the shapes is known. `measureAll` then hands over
 * its measured shapes a few at a time. Either can throw a `BoundaryRefusal`.
 */
export const surveyBoundaries: typeof survey = (source, onPiece) =>
  survey(source, onPiece).catch((error) => {
    if (error instanceof TooManyFiles) throw new BoundaryRefusal('too_large', error.message);
    throw error instanceof DamagedZip ? damaged() : error;
  });
