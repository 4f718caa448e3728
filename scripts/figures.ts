// Measures shapes and replays tracks with the app's own rules: npm run -s figures -- FILE
import { vertexAt } from '@/domain/draft/sketch';
import { measure } from '@/domain/geodesy/measure';
import { onePart } from '@/domain/geodesy/parts';
import { replay } from '@/domain/recording/fixWindow';
import type { Fix, MeasurementKind, Point } from '@/types/measurement';
import { answerEach } from './answerEach';

type LoggedFix = Pick<Fix, 'lat' | 'lon'> & Partial<Omit<Fix, 't'>> & { t: string | number };
type Ring = [lat: number, lon: number][];
type Input = { kind: MeasurementKind; cutouts?: Ring[] } & ({ points: Ring } | { fixes: LoggedFix[] });

const byHand = (ring: Ring) => ring.map(([lat, lon]) => vertexAt({ lat, lon }));

function outlineOf(input: Input): Point[] {
  if ('points' in input) return byHand(input.points);
  return replay(
    input.fixes.map(({ t, lat, lon, elevM = null, accuracyM = null }) => ({
      t: new Date(t).getTime(),
      lat,
      lon,
      elevM,
      accuracyM,
    })),
  );
}

await answerEach<Input>('figures', '{"kind": "area", "points": [[lat, lon]]}', async (input) => {
  const parts = onePart(outlineOf(input), input.cutouts?.map(byHand));
  const { bridgedM, closingM, ...reply } = measure(input.kind, parts).figures;
  return reply;
});
