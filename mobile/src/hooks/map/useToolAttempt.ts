import { useMapTool } from '@/contexts/MapToolContext';
import { explain } from '@/utils/refusal';
import { tick } from '@/utils/tick';
import { useAttempt } from '../useAttempt';

/** Runs one of a tool's actions at a time, and shows a failure over the map. */
export function useToolAttempt() {
  const { actions } = useMapTool();
  const { attempt } = useAttempt('');
  return (action: () => Promise<unknown>, failure: string) =>
    attempt(async () => {
      tick();
      await actions.afterTaps();
      await action().catch((error) => actions.say(explain(error, failure)));
    });
}
