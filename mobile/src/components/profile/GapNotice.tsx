import { Notice } from '@/components/shared/Notice';
import type { Profile } from '@/domain/profile/readProfile';
import { formatNumber } from '@/domain/units';
import type { GapCause } from '@/types/terrain';

interface Props {
  profile: Profile;
  busy: boolean;
  onRetry(): void;
}

const REASONS: Record<GapCause, string> = {
  noTerrain: 'None is set up on the server. Ask whoever runs it to add some.',
  notCovered: 'The server’s terrain does not reach there.',
  unreachable: 'It is not on this device, and could not be downloaded.',
};

function wordsFor({ fromPoints, summary, inside }: Profile, cause: GapCause): string {
  if (inside && inside.covered < 1) {
    return `Terrain covers only ${formatNumber(Math.floor(inside.covered * 100))} % of this area, and the rest may be higher. ${REASONS[cause]}`;
  }
  if (fromPoints)
    return 'No terrain data, so these are the points’ own heights. The ground between them may be higher, and GPS heights are rough.';
  if (summary) return `No terrain data for the gaps, so the figures leave them out. ${REASONS[cause]}`;
  return `No terrain data for this line. ${REASONS[cause]}`;
}

export function GapNotice({ profile, busy, onRetry }: Props) {
  const { gapCause } = profile;
  if (!gapCause) return null;
  const retry = { label: 'Try again', disabled: busy, onPress: onRetry };
  // On a server with no terrain, the points' own heights are the usual profile and not a failure.
  const settled = gapCause === 'notCovered' || (gapCause === 'noTerrain' && profile.fromPoints);
  return <Notice text={wordsFor(profile, gapCause)} action={settled ? undefined : retry} />;
}
