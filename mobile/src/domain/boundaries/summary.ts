import { MAX_LEVELS } from '@/domain/library/folderTree';
import { quoted } from '@/domain/library/wording';
import { formatArea, formatCount, formatLength, type Units } from '@/domain/units';
import type { Figures } from '@/types/measurement';
import { nameIn, type Labels } from './labels';
import { fileNameOf } from './layers';
import type { LeftOut } from './read';

export const emptyTotals = () => ({
  areas: 0,
  areaM2: 0,
  distances: 0,
  lengthM: 0,
  crossed: 0,
  shortened: 0,
  garbled: 0,
  tooDeep: 0,
  noGround: 0,
  worldSized: 0,
  /** Lines that share a feature with an area. */
  linesInAreas: 0,
  attributesCut: 0,
  hidden: 0,
});

export type Totals = ReturnType<typeof emptyTotals> & LeftOut;

export function addToTotals(totals: Totals, labels: Labels, figures: Figures): void {
  const { name, notes, shortened, attributesCut } = labels;
  if (figures.areaM2 === null) {
    totals.distances++;
    totals.lengthM += figures.lengthM;
  } else {
    totals.areas++;
    totals.areaM2 += figures.areaM2;
  }
  if (figures.selfCrossing) totals.crossed++;
  if (shortened) totals.shortened++;
  if (attributesCut) totals.attributesCut++;
  if ((name + notes).includes('\ufffd')) totals.garbled++;
}

const listOf = (phrases: (string | 0)[]) => phrases.filter((phrase) => phrase !== 0);

const FILES_NAMED = 3;

function namesOf(paths: string[]): string {
  const names = paths.slice(0, FILES_NAMED).map((path) => quoted(nameIn(fileNameOf(path))));
  return names.join(', ') + (paths.length > FILES_NAMED ? ` and ${paths.length - FILES_NAMED} more` : '');
}

/** "42 areas, 1,180 ha; 2 pins left out", and then a line for each thing that did not come in as it was. */
export function summaryLines(totals: Totals, units: Units): string[] {
  const { areas, distances, crossed, shortened, garbled, tooDeep, attributesCut, hidden } = totals;
  const { pins, tooFewPoints, linesInAreas, pictures, noGround, worldSized, links, otherFiles } = totals;
  const omitted = listOf([
    pins && formatCount(pins, 'pin'),
    pictures && formatCount(pictures, 'picture'),
    tooFewPoints && `${formatCount(tooFewPoints, 'shape')} of too few points`,
    noGround && `${formatCount(noGround, 'polygon')} with no area`,
    worldSized && formatCount(worldSized, 'world-sized polygon'),
    linesInAreas && `${formatCount(linesInAreas, 'line')} grouped with an area`,
    links && `${formatCount(links, 'link')} to other files`,
    otherFiles.length && formatCount(otherFiles.length, 'other file'),
  ]);
  const headline = listOf([
    areas && `${formatCount(areas, 'area')}, ${formatArea(totals.areaM2, units)}`,
    distances && `${formatCount(distances, 'distance')}, ${formatLength(totals.lengthM, units)}`,
    omitted.length && `${omitted.join(', ')} left out`,
  ]);
  return listOf([
    headline.join('; '),
    otherFiles.length && `Not read from the zip: ${namesOf(otherFiles)}.`,
    hidden &&
      `The sender had hidden ${formatCount(hidden, 'shape')}. Hidden shapes are imported, and add to the total.`,
    attributesCut && `The attributes of ${formatCount(attributesCut, 'item')} did not all fit in the notes.`,
    shortened && `The name or notes of ${formatCount(shortened, 'item')} were shortened to fit.`,
    tooDeep && `Folders deeper than ${MAX_LEVELS} levels were merged into the one above.`,
    garbled && `Some letters of ${formatCount(garbled, 'item')} could not be read. Ask for the file in UTF-8.`,
    crossed && `In ${formatCount(crossed, 'area')} the outline crosses itself. The ground that it encloses is counted.`,
  ]);
}
