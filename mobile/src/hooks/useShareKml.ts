import { useAccount } from '@/contexts/AccountContext';
import { useSettings } from '@/contexts/SettingsContext';
import type { Units } from '@/domain/units';
import { shareFolder, shareMeasurement } from '@/services/share/shareKml';
import type { NamedNode } from '@/types/library';
import type { Measurement } from '@/types/measurement';
import { useAttempt } from './useAttempt';
import { useCoverScreen } from './useScreenSpace';

function useShare(send: (units: Units) => Promise<void>) {
  const { units } = useSettings().settings;
  const { attempt, busy, failure } = useAttempt(
    'Could not share the file. Check that there is free space, and try again.',
  );
  useCoverScreen(busy);
  return { share: () => attempt(() => send(units)), busy, failure };
}

export const useShareMeasurement = (measurement: Measurement) =>
  useShare((units) => shareMeasurement(measurement, units));

/** A sheet that shares must stay open until `onClosed`, since iOS presents the share sheet from that one. */
export function useShareFolder(folder: NamedNode, onClosed: () => void) {
  const account = useAccount();
  return useShare((units) => shareFolder(account, folder, units).then(onClosed));
}
