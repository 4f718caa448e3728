import { Notice } from '@/components/shared/Notice';
import type { GapCause } from '@/types/terrain';

interface Props {
  cause: GapCause;
  /** No height at all is known. */
  whole: boolean;
  busy: boolean;
  onRetry(): void;
}

const REASONS: Record<GapCause, string> = {
  noTerrain: 'None is set up on the server. Ask whoever runs it to add some.',
  notCovered: 'The server’s terrain does not reach there.',
  unreachable: 'It is not on this device, and could not be downloaded.',
};

export function GapNotice({ cause, whole, busy, onRetry }: Props) {
  const text = whole
    ? `No terrain data for this line. ${REASONS[cause]}`
    : `No terrain data for the gaps, so the figures leave them out. ${REASONS[cause]}`;
  const retry = { label: 'Try again', disabled: busy, onPress: onRetry };
  return <Notice text={text} action={cause === 'unreachable' ? retry : undefined} />;
}
