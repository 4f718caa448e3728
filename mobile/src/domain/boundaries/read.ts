import { sumOf } from '@/utils/sumOf';
import type { Feature, FileFolder, Geometry, Listener } from './feature';
import { fileNameOf, type Layer } from './layers';
import { BoundaryRefusal, MAX_SHAPES, tooManyShapes, unknownFormat } from './refusals';

export interface FileShape extends Feature {
  /** Its place among the file's shapes, from 1. */
  number: number;
  layer: Layer;
  folder: FileFolder | null;
  geometry: () => Geometry;
}

/** What gave no shape. */
export interface LeftOut {
  pins: number;
  /** Features with no geometry, or one of too few points. */
  tooFewPoints: number;
  pictures: number;
  /** To files that the zip does not hold. */
  links: number;
  /** Their paths in the zip. */
  otherFiles: string[];
}

/** Takes the shapes that one piece of the file completes, and that piece's share of the file. */
export type OnShapes<Shape = FileShape> = (shapes: Shape[], share: number) => void | Promise<void>;

/**
 * Streams the layers' shapes, holding only a few at a time. It can throw a `BoundaryRefusal` up to the last byte, so
 * nothing that it gave may be kept until it resolves.
 */
export async function readLayers(layers: Layer[], onShapes: OnShapes): Promise<LeftOut> {
  const leftOut: LeftOut = { pins: 0, tooFewPoints: 0, pictures: 0, links: 0, otherFiles: [] };
  const sizeBytes = sumOf(layers, (layer) => layer.sizeBytes);
  const fileNames = new Set(layers.map(({ path }) => fileNameOf(path)));
  const shapes: FileShape[] = [];
  let number = 0;

  function listenerTo(layer: Layer): Listener {
    const own = layer.folderName ? { index: 0, name: layer.folderName, hidden: false, parent: null } : null;
    return {
      onFeature(feature) {
        const { geometry, folder = own } = feature;
        if (geometry) shapes.push(Object.assign(feature, { geometry, folder, layer, number: ++number }));
        else leftOut[feature.isPin ? 'pins' : 'tooFewPoints']++;
        if (number > MAX_SHAPES) throw tooManyShapes();
      },
      onPicture: () => void leftOut.pictures++,
      onLink(address) {
        if (address.includes('://') || !fileNames.has(fileNameOf(address))) leftOut.links++;
      },
      onPiece: async (share) => onShapes(shapes.splice(0), (share * layer.sizeBytes) / sizeBytes),
    };
  }

  for (const layer of layers) {
    await layer.read(listenerTo(layer)).catch((error) => {
      // A zip's .json may be a machine's settings.
      if (!(error instanceof BoundaryRefusal && error.reason === 'not_kml')) throw error;
      leftOut.otherFiles.push(layer.path);
    });
  }
  if (leftOut.otherFiles.length === layers.length) throw unknownFormat();
  return leftOut;
}
