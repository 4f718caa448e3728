import { ButtonRow } from '@/components/shared/ButtonRow';
import { Pill } from '@/components/shared/Pill';
import type { SpotHeight } from '@/domain/profile/readProfile';
import type { ProfileSummary } from '@/domain/profile/summary';
import { formatLength, formatNumber, formatShortLength, type Units } from '@/domain/units';

interface Props {
  summary: ProfileSummary;
  lengthM: number;
  units: Units;
}

export function ProfileFigures({ summary: { minM, maxM, ascentM, descentM, maxSlopePct }, lengthM, units }: Props) {
  const height = (heightM: number) => formatShortLength(heightM, units, 1);
  return (
    <>
      <ButtonRow>
        <Pill label="Minimum" value={height(minM)} />
        <Pill label="Maximum" value={height(maxM)} />
        <Pill label="Length" value={formatLength(lengthM, units)} />
      </ButtonRow>
      <ButtonRow>
        <Pill label="Total ascent" value={height(ascentM)} />
        <Pill label="Total descent" value={height(descentM)} />
        <Pill label="Maximum slope" value={maxSlopePct === null ? 'Unknown' : `${formatNumber(maxSlopePct, 1)} %`} />
      </ButtonRow>
    </>
  );
}

export function InsideFigures({ lowest, highest, units }: { lowest: SpotHeight; highest: SpotHeight; units: Units }) {
  return (
    <ButtonRow>
      <Pill label="Lowest inside" value={formatShortLength(lowest.elevM, units, 1)} />
      <Pill label="Highest inside" value={formatShortLength(highest.elevM, units, 1)} />
    </ButtonRow>
  );
}
