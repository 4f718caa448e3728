export interface ProfileSample {
  distM: number;
  /** Which of the shape's parts it lies on. */
  part: number;
  /** `null` where it is unknown. */
  elevM: number | null;
}

type KnownSample = ProfileSample & { elevM: number };

export interface ProfileSummary {
  minM: number;
  maxM: number;
  ascentM: number;
  descentM: number;
  /** The steepest step, up or down; `null` when no two neighbouring samples have a height. */
  maxSlopePct: number | null;
}

/** The stretches between gaps, and between parts. */
export function unbrokenRuns(samples: ProfileSample[]): KnownSample[][] {
  const runs: KnownSample[][] = [[]];
  for (const { distM, part, elevM } of samples) {
    if (elevM === null || runs.at(-1)![0]?.part !== part) runs.push([]);
    if (elevM !== null) runs.at(-1)!.push({ distM, part, elevM });
  }
  return runs.filter((run) => run.length > 0);
}

/** Nothing is summed across a gap. `null` when no sample has a height. */
export function summarise(samples: ProfileSample[]): ProfileSummary | null {
  const runs = unbrokenRuns(samples);
  if (runs.length === 0) return null;

  const heightsM = runs.flat().map(({ elevM }) => elevM);
  const steps = runs.flatMap((run) =>
    run.slice(1).map((to, index) => ({ riseM: to.elevM - run[index]!.elevM, alongM: to.distM - run[index]!.distM })),
  );
  const slopesPct = steps.map(({ riseM, alongM }) => (Math.abs(riseM) / alongM) * 100);
  return {
    minM: Math.min(...heightsM),
    maxM: Math.max(...heightsM),
    ascentM: steps.reduce((sumM, { riseM }) => sumM + Math.max(0, riseM), 0),
    descentM: steps.reduce((sumM, { riseM }) => sumM + Math.max(0, -riseM), 0),
    maxSlopePct: steps.length > 0 ? Math.max(...slopesPct) : null,
  };
}
