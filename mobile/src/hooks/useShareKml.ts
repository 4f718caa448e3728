import { useAccount } from '@/contexts/AccountContext';
import { useSettings } from '@/contexts/SettingsContext';
import { shareFolder, shareMeasurement } from '@/services/share/shareKml';
import type { NamedNode } from '@/types/library';
import type { Measurement } from '@/types/measurement';
import { useAttempt } from './useAttempt';
import { useCoverScreen } from './useScreenSpace';

export function useShareMeasurement(measurement: Measurement) {
  const { units } = useSettings().settings;
  const { attempt, busy, failure } = useAttempt(
    'Could not share the file. Check that there is free space, and try again.',
  );
  useCoverScreen(busy);
  return { share: () => attempt(() => shareMeasurement(measurement, units)), busy, failure };
}

/**
 * The call settles when the share sheet closes. A sheet that it is made from must stay open until then,
 * since iOS presents the share sheet from that one.
 */
export function useShareFolder(): (folder: NamedNode) => Promise<void> {
  const account = useAccount();
  const { units } = useSettings().settings;
  return (folder) => shareFolder(account, folder, units);
}
