import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { formatArea } from '@/domain/units';
import { useGroundCovered } from '@/hooks/useGroundCovered';

/** Goes above a sheet's buttons. A sheet grows upwards, so they stay where they are when the answer comes. */
export function GroundCovered({ folderId }: { folderId: string }) {
  const { units } = useSettings().settings;
  const { data: coveredM2, status } = useGroundCovered(folderId);
  if (coveredM2 === null) return null;
  return (
    <Text size="detail" color={status === 'success' ? 'ink' : 'inkMuted'} aria-live="polite">
      {status === 'pending' && 'Checking for overlaps…'}
      {status === 'error' && 'Could not check for overlaps. Open this menu again.'}
      {status === 'success' && `Areas overlap. Ground covered: ${formatArea(coveredM2, units)}`}
    </Text>
  );
}
