import { box, pointsAt, VIEW } from '@test/mapScenes';
import { byHand, lobed } from '@test/tracks';
import { onePart } from '../geodesy/parts';
import { distanceToSegment } from '../plane';
import { bandLine, draftLines } from './draftShapes';
import { editedRings } from './handles';
import { isInView, toScreen } from './viewport';

const linesOf = (view, kind, points, grip = null) =>
  draftLines(view, editedRings(kind, onePart(points)), { closed: kind === 'area', walked: null, grip });
const edgesOf = (view, lines) =>
  lines.flatMap(({ points }) =>
    points.slice(1).map((to, index) => [toScreen(view, points[index]), toScreen(view, to)]),
  );

const DRAGS = ['area', 'distance'].flatMap((kind) => [
  ...[0, 1, 2, 3].map((index) => [kind, 'move', index]),
  ...(kind === 'area' ? [1, 2, 3, 4] : [1, 2, 3]).map((index) => [kind, 'insert', index]),
]);

test.each(DRAGS)('%s: a drag to %s point %d shows the edges that its release gives', (kind, type, index) => {
  const [place, ...points] = pointsAt([[30, 40], ...box(100, 100, 300, 300)]);
  const drag = { type, ring: { part: 0, ring: 0 }, index, place };
  const during = edgesOf(VIEW, [...linesOf(VIEW, kind, points, drag), bandLine(drag, points, kind === 'area')]);
  const after = edgesOf(VIEW, linesOf(VIEW, kind, points.toSpliced(index, type === 'move' ? 1 : 0, place)));
  expect(during.map((edge) => JSON.stringify(edge)).sort()).toEqual(after.map((edge) => JSON.stringify(edge)).sort());
});

test.each([11, 15, 19])('at zoom %d a long walk is drawn with few points, to half a pixel', (zoom) => {
  const walk = byHand(lobed(4000, 20_000).slice(1));
  const view = { ...VIEW, ...walk[5000], zoom };
  const edges = edgesOf(view, linesOf(view, 'area', walk));
  expect(edges.length).toBeLessThan(1000);
  const seen = walk
    .filter((_, index) => index % 13 === 0)
    .map((point) => toScreen(view, point))
    .filter((at) => isInView(view, at));
  const offPx = seen.map((at) => Math.min(...edges.map(([from, to]) => distanceToSegment(at, from, to))));
  expect(offPx.length).toBeGreaterThan(2);
  expect(Math.max(...offPx)).toBeLessThanOrEqual(0.5);
});
