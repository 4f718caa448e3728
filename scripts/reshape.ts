// Splits, merges and offsets shapes with the app's own rules: npm run -s reshape -- FILE
import { vertexAt } from '@/domain/draft/sketch';
import type { Ground } from '@/domain/geodesy/overlay';
import { bordersOf } from '@/domain/geodesy/ring';
import { merged } from '@/domain/reshape/combine';
import { netGround } from '@/domain/reshape/ground';
import { offsetShape } from '@/domain/reshape/offset';
import { split } from '@/domain/reshape/split';
import { equalStrips, strips } from '@/domain/reshape/strips';
import type { Part } from '@/types/shape';
import { answerEach } from './answerEach';

type Ring = [lat: number, lon: number][];
type Shape = Ring[][];
type Question =
  | { op: 'split'; shape: Shape; line: Ring; areaM2?: number; count?: number }
  | { op: 'merge'; shapes: Shape[] }
  | { op: 'offset'; shape: Shape; byM: number };

const byHand = (ring: Ring) => ring.map(([lat, lon]) => vertexAt({ lat, lon }));

const partsOf = (shape: Shape): Part[] =>
  shape.map(([outline = [], ...cutouts]) => ({ outline: byHand(outline), cutouts: cutouts.map(byHand) }));

function piecesOf(question: Question): Ground[] {
  if (question.op === 'merge') return [netGround(merged(question.shapes.map(partsOf)))];
  if (question.op === 'offset') return [netGround(offsetShape(partsOf(question.shape), question.byM))];
  const { areaM2, count } = question;
  const [ground, line] = [netGround(partsOf(question.shape)), byHand(question.line)];
  if (areaM2 !== undefined) return strips(ground, line, [areaM2]);
  return count === undefined ? split(ground, [line]) : equalStrips(ground, line, count);
}

await answerEach<Question>('reshape', '{"op": "split", "shape", "line"}', async (question) => ({
  pieces: piecesOf(question).map(({ patches }) =>
    patches.map((patch) => bordersOf(patch).map((ring) => ring.map(({ lat, lon }) => [lat, lon]))),
  ),
}));
