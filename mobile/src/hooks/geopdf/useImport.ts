import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { importGeoPdf, mapNameOf, pickPdf, RENDERER_STOPPED, type Renderer } from '@/services/geopdf/importGeoPdf';
import type { FromRenderer, ToRenderer } from '@/types/geoPdf';
import { createMailbox } from '@/utils/mailbox';
import { explain, Refusal } from '@/utils/refusal';

const FAILED = 'The file could not be read or stored. Check that the device has free space, then try again.';

/** The handlers for the renderer's <EmbeddedPage>, which is mounted while they are given. */
interface PageHandlers {
  onConnect(send: (message: ToRenderer) => void): void;
  onMessage(message: FromRenderer): void;
  onFailure(): void;
}

type ImportState =
  | { step: 'picking' }
  | { step: 'working'; name: string; percent: number; page?: PageHandlers }
  | { step: 'failed'; message: string };

/** Picks a file and imports it, once for each mount; unmounting cancels. `onEnd` is called unless it fails. */
export function useImport(folderId: string | null, onEnd: () => void): ImportState {
  const account = useAccount();
  const [state, setState] = useState<ImportState>({ step: 'picking' });
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    let mounted = true;
    const connections = createMailbox<Renderer['send']>();
    const mailbox = createMailbox<FromRenderer>();
    const stop = (reason: Error) => [connections, mailbox].forEach((box) => box.close(reason));
    const update = (change: { percent: number } | { page: PageHandlers }) =>
      setState((now) => (now.step === 'working' ? { ...now, ...change } : now));

    async function openRenderer(): Promise<Renderer> {
      const onFailure = () => stop(new Refusal(RENDERER_STOPPED));
      update({ page: { onConnect: connections.put, onMessage: mailbox.put, onFailure } });
      const send = await connections.take();
      // A page that connects again has been reloaded, and has lost its work.
      connections.take().then(onFailure, () => undefined);
      return { send, mailbox };
    }

    async function run() {
      const picked = await pickPdf();
      if (!picked) return;
      setState({ step: 'working', name: mapNameOf(picked), percent: 0 });
      const onProgress = (share: number) => update({ percent: Math.floor(100 * share) });
      await importGeoPdf({ account, folderId, picked, openRenderer, onProgress });
    }

    run().then(
      () => mounted && end(),
      (error) => mounted && setState({ step: 'failed', message: explain(error, FAILED) }),
    );
    return () => {
      mounted = false;
      stop(new Error('Cancelled'));
    };
  }, [account, folderId]);

  return state;
}
