import NetInfo from '@react-native-community/netinfo';
import '@/services/network';
import { finishDeletionsExcept } from './deletion';
import { sendRevocations } from './revocations';

const RETRY_MS = 10_000;

/**
 * Carries out the stored deletions and sign-outs of the accounts that have left. What fails is tried again every 10 s,
 * and at once when the network changes. Returns the call that stops it.
 */
export function finishDepartures(signedIn: string | null): () => void {
  let failed = false;
  async function attempt() {
    failed = false;
    const outcomes = await Promise.allSettled([finishDeletionsExcept(signedIn), sendRevocations()]);
    failed = outcomes.some(({ status }) => status === 'rejected');
  }
  const retry = () => void (failed && attempt());

  void attempt();
  const timer = setInterval(retry, RETRY_MS);
  const stopListening = NetInfo.addEventListener(retry);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
