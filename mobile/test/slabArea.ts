/**
 * The area of parts given as [outline, ...cutouts], slowly, by slab decomposition: between two neighbouring corners
 * or crossings in x, the edges keep their order.
 */
export function slabArea(parts) {
  const edges = parts.flat().flatMap((ring) =>
    ring.flatMap(([ax, ay], i) => {
      const [bx, by] = ring[(i + 1) % ring.length];
      const slope = (by - ay) / (bx - ax);
      const spans = (x) => x > Math.min(ax, bx) && x <= Math.max(ax, bx);
      return ax === bx ? [] : [{ ring, slope, offset: ay - slope * ax, sign: Math.sign(bx - ax), spans }];
    }),
  );
  const meetings = edges.flatMap((a) =>
    edges.map((b) => (b.offset - a.offset) / (a.slope - b.slope)).filter((x, j) => a.spans(x) && edges[j].spans(x)),
  );
  const xs = [...new Set([...parts.flat(2).map(([x]) => x), ...meetings])].sort((a, b) => a - b);
  let area = 0;
  for (let k = 1; k < xs.length; k++) {
    const x = (xs[k - 1] + xs[k]) / 2;
    const levels = edges.filter(({ spans }) => spans(x)).map((edge) => [edge.slope * x + edge.offset, edge]);
    const windings = new Map();
    const covers = ([outline, ...cutouts]) => windings.get(outline) && !cutouts.some((ring) => windings.get(ring));
    levels
      .sort(([a], [b]) => a - b)
      .forEach(([y, { ring, sign }], i) => {
        if (parts.some(covers)) area += (y - levels[i - 1][0]) * (xs[k] - xs[k - 1]);
        windings.set(ring, (windings.get(ring) ?? 0) + sign);
      });
  }
  return area;
}
