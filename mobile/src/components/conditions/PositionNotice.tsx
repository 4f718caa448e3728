import { Notice } from '@/components/shared/Notice';
import { useClock } from '@/hooks/conditions/useClock';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { formatAgo } from '@/utils/formatDate';

const OLD_FIX_MS = 10 * 60_000;

/** Says why there is no position, or that it may no longer be where the user stands. */
export function PositionNotice({ fixedAtMs, active }: { fixedAtMs?: number; active: boolean }) {
  const { access, request, openSettings } = useLocationAccess(active);
  const nowMs = useClock();
  if (access === 'undetermined' || access === 'denied' || access === 'off') {
    const action =
      access === 'undetermined' ? { label: 'Allow', onPress: request } : { label: 'Settings', onPress: openSettings };
    const why = access === 'off' ? 'switched off' : 'not allowed';
    return <Notice icon="location-off" text={`Location is ${why}. The map centre still works.`} action={action} />;
  }
  if (fixedAtMs === undefined) return <Notice icon="gps-not-fixed" text="Finding your position…" />;
  if (nowMs - fixedAtMs < OLD_FIX_MS) return null;
  return <Notice icon="gps-not-fixed" text={`Your position is from ${formatAgo(fixedAtMs, nowMs)}.`} />;
}
