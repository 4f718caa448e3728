import { cross, type XY } from '@/domain/plane';
import { countBelow } from './sorted';

// An outline closed at its start winds round a place as often as it passes behind it, seen from the start. A new edge
// therefore changes nothing outside its own angle. The plane is cut into thin wedges, each read along its middle ray.

/** A wedge may hold this share of the enclosed area, */
const WEDGE_SHARE = 0.001;
/** or more if the mean edge would otherwise span more wedges than these, which bounds the cost of an edge. */
const wedgesPerEdge = (count: number): number => Math.max(4, 1000 / Math.sqrt(count));
const LEAST_WEDGE_M2 = 0.001;
const ROUND_OFF = 1e-9;

interface Edge {
  /** The angles that it spans, seen from the start. */
  from: number;
  to: number;
  /** The squared distance of its farther end. */
  reach2: number;
  /** Twice the signed area of its triangle with the start. */
  turn: number;
  step: XY;
}

interface Wedge {
  from: number;
  to: number;
  reach2: number;
  /** The area of its largest undivided part. */
  coarsestM2: number;
  groundM2: number;
  signedM2: number;
  halves: [Wedge, Wedge] | null;
  // The rest is empty while there are halves.
  edges: Edge[];
  /** For each edge that crosses the middle ray leftwards, the wedge's area up to there, ascending. */
  leftward: number[];
  rightward: number[];
}

const wedgeOf = (from: number, to: number): Wedge => ({
  from,
  to,
  reach2: 0,
  coarsestM2: 0,
  groundM2: 0,
  signedM2: 0,
  halves: null,
  edges: [],
  leftward: [],
  rightward: [],
});

const edgesIn = ({ halves, edges }: Wedge): Edge[] => (halves ? halves.flatMap(edgesIn) : edges);

function withAdded(ascending: number[], added: number[]): number[] {
  if (added.length > ascending.length) return ascending.concat(added).sort((a, b) => a - b);
  for (const value of added) ascending.splice(countBelow(ascending, value), 0, value);
  return ascending;
}

/** Ground is enclosed where the two kinds of pass behind it differ in number: between the nth farthest of each. */
function groundOf(leftward: number[], rightward: number[]): number {
  let groundM2 = 0;
  let counted = Infinity;
  let l = leftward.length - 1;
  let r = rightward.length - 1;
  for (; l >= 0 && r >= 0; l--, r--) {
    const left = leftward[l]!;
    const right = rightward[r]!;
    if (left > right) {
      groundM2 += (left < counted ? left : counted) - right;
      counted = right;
    } else {
      groundM2 += (right < counted ? right : counted) - left;
      counted = left;
    }
  }
  return groundM2 + Math.min(leftward[l] ?? rightward[r] ?? 0, counted);
}

function readAlongRay(wedge: Wedge, edges: Edge[]): void {
  const angle = (wedge.from + wedge.to) / 2;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const leftward: number[] = [];
  const rightward: number[] = [];
  for (const edge of edges) {
    wedge.edges.push(edge);
    if (angle < edge.from || angle >= edge.to) continue;
    const distance = edge.turn / (cos * edge.step.y - sin * edge.step.x);
    const areaM2 = (Math.min(distance * distance, edge.reach2) * (wedge.to - wedge.from)) / 2;
    (edge.turn > 0 ? leftward : rightward).push(areaM2);
    wedge.signedM2 += edge.turn > 0 ? areaM2 : -areaM2;
  }
  if (leftward.length + rightward.length === 0) return;
  wedge.leftward = withAdded(wedge.leftward, leftward);
  wedge.rightward = withAdded(wedge.rightward, rightward);
  wedge.groundM2 = groundOf(wedge.leftward, wedge.rightward);
}

/** Takes in new edges, splitting and merging wedges to hold about `sizeM2` each. */
function take(wedge: Wedge, offered: Edge[], sizeM2: number): void {
  let edges: Edge[] = [];
  for (let k = 0; k < offered.length; k++) {
    const edge = offered[k]!;
    if (edge.to < wedge.from || edge.from >= wedge.to) continue;
    edges.push(edge);
    if (edge.reach2 > wedge.reach2) wedge.reach2 = edge.reach2;
  }
  if (edges.length === 0 && wedge.coarsestM2 <= 2 * sizeM2) return;

  const { from, to, reach2 } = wedge;
  const heldM2 = (reach2 * (to - from)) / 2;
  if (wedge.halves ? heldM2 < sizeM2 / 2 : heldM2 > sizeM2) {
    edges = [...new Set(edgesIn(wedge))].concat(edges);
    const halves = wedge.halves ? null : [wedgeOf(from, (from + to) / 2), wedgeOf((from + to) / 2, to)];
    Object.assign(wedge, wedgeOf(from, to), { reach2, halves });
  }
  wedge.coarsestM2 = heldM2;
  if (!wedge.halves) return readAlongRay(wedge, edges);
  const a = wedge.halves[0];
  const b = wedge.halves[1];
  take(a, edges, sizeM2);
  take(b, edges, sizeM2);
  wedge.coarsestM2 = a.coarsestM2 > b.coarsestM2 ? a.coarsestM2 : b.coarsestM2;
  wedge.groundM2 = a.groundM2 + b.groundM2;
  wedge.signedM2 = a.signedM2 + b.signedM2;
}

/** The closing edge cuts its wedge in two. This corrects the part that the middle ray does not lie in. */
function closingSlice(wedge: Wedge, angle: number, reach2: number): { groundM2: number; signedM2: number } {
  const { from, to, halves, leftward, rightward } = wedge;
  const onRight = angle < (from + to) / 2;
  if (halves) return closingSlice(halves[onRight ? 0 : 1], angle, reach2);
  const share = (onRight ? angle - from : to - angle) / (to - from);
  const areaM2 = (reach2 * (to - from)) / 2;
  const [gaining, other] = onRight ? [leftward, rightward] : [rightward, leftward];
  const beyondM2 = groundOf(withAdded(gaining.slice(), [areaM2]), other);
  return { groundM2: share * (beyondM2 - wedge.groundM2), signedM2: share * (onRight ? areaM2 : -areaM2) };
}

/** Follows the ground that a growing outline encloses. Its points are in metres from its start. */
export function createFan() {
  const whole = wedgeOf(-Math.PI, Math.PI);
  let last: XY = { x: 0, y: 0 };
  let lastAngle = 0;
  let waiting: Edge[] = [];
  let count = 0;
  let sweptM2 = 0;
  let exactSignedM2 = 0;

  return {
    add(next: XY): void {
      const angle = Math.atan2(next.y, next.x);
      const turn = cross({ x: 0, y: 0 }, last, next);
      const step = { x: next.x - last.x, y: next.y - last.y };
      const reach2 = Math.max(last.x * last.x + last.y * last.y, next.x * next.x + next.y * next.y);
      const span = (from: number, to: number) => waiting.push({ from, to, reach2, turn, step });
      const [from, to] = turn > 0 ? [lastAngle, angle] : [angle, lastAngle];
      if (turn !== 0 && from < to) span(from, to);
      else if (turn === 0 || from - to < 3) span(angle, angle);
      else {
        span(from, Math.PI);
        span(-Math.PI, to);
      }
      sweptM2 += Math.abs(turn) / 2;
      exactSignedM2 += turn / 2;
      count++;
      last = next;
      lastAngle = angle;
    },

    /** `null` while the ground is simply the signed area. `roughM2` need only be near the answer. */
    groundM2(roughM2: number): number | null {
      take(whole, waiting, Math.max(WEDGE_SHARE * roughM2, sweptM2 / count / wedgesPerEdge(count), LEAST_WEDGE_M2));
      waiting = [];
      const slice = closingSlice(whole, lastAngle, last.x * last.x + last.y * last.y);
      const groundM2 = whole.groundM2 + slice.groundM2;
      const signedM2 = whole.signedM2 + slice.signedM2;
      if (Math.abs(groundM2 - Math.abs(signedM2)) <= ROUND_OFF * sweptM2) return null;
      // What the rays miss of the signed area is given back, once however often the ground was swept.
      const share = Math.sign(signedM2) * Math.min(Math.abs(signedM2) / groundM2, groundM2 / sweptM2);
      return groundM2 + share * (exactSignedM2 - signedM2);
    },
  };
}
