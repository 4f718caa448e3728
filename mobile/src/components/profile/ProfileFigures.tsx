import { ButtonRow } from '@/components/shared/ButtonRow';
import { Pill } from '@/components/shared/Pill';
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
