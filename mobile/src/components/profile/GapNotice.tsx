import { Notice } from '@/components/shared/Notice';
import type { Profile } from '@/domain/profile/summary';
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

function wordsFor({ fromGps, summary }: Profile, cause: GapCause): string {
  if (fromGps) return 'No terrain data, so these are the walk’s GPS heights. Their noise adds to ascent and slope.';
  if (summary) return `No terrain data for the gaps, so the figures leave them out. ${REASONS[cause]}`;
  return `No terrain data for this line. ${REASONS[cause]}`;
}

export function GapNotice({ profile, busy, onRetry }: Props) {
  const { gapCause } = profile;
  if (!gapCause) return null;
  const retry = { label: 'Try again', disabled: busy, onPress: onRetry };
  return <Notice text={wordsFor(profile, gapCause)} action={gapCause === 'notCovered' ? undefined : retry} />;
}
