// A map's files, relative to the documents folder.
export const MAPS_FOLDER = 'geopdfs';

export const mapFolder = (id: string): string => `${MAPS_FOLDER}/${id}`;

export const sourcePath = (id: string): string => `${mapFolder(id)}/source.pdf`;

export const tilesFolder = (id: string): string => `${mapFolder(id)}/tiles`;

/** It has no extension, since a tile is a PNG or a JPEG and every map tells them apart by content. */
export const tileName = (z: number | string, x: number | string, y: number | string): string => `${z}-${x}-${y}`;
