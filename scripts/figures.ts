// Measures shapes and replays tracks with the app's own rules: npm run -s figures -- FILE
import { readFileSync } from 'node:fs';
import { measure } from '@/domain/geodesy/measure';
import { onePart } from '@/domain/geodesy/parts';
import { replay } from '@/domain/recording/fixWindow';
import type { Fix, MeasurementKind, Point } from '@/types/measurement';

type LoggedFix = Pick<Fix, 'lat' | 'lon'> & Partial<Omit<Fix, 't'>> & { t: string | number };
type Ring = [lat: number, lon: number][];
type Input = { kind: MeasurementKind; cutouts?: Ring[] } & ({ points: Ring } | { fixes: LoggedFix[] });

const byHand = (ring: Ring): Point[] =>
  ring.map(([lat, lon]) => ({ lat, lon, elevM: null, accuracyM: null, t: null, afterGap: false }));

function outlineOf(input: Input): Point[] {
  if ('points' in input) return byHand(input.points);
  const unknown = { elevM: null, accuracyM: null };
  return replay(input.fixes.map((fix) => ({ ...unknown, ...fix, t: new Date(fix.t).getTime() })));
}

const file = process.argv[2];
if (!file) {
  console.error('Usage: npm run -s figures -- FILE');
  process.exit(2);
}
const inputs = JSON.parse(readFileSync(file, 'utf8')) as Input[];
const replies = inputs.map((input) => {
  const parts = onePart(outlineOf(input), input.cutouts?.map(byHand));
  const { bridgedM, closingM, ...reply } = measure(input.kind, parts).figures;
  return reply;
});
console.log(JSON.stringify(replies));
