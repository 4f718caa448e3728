import type { DocumentPickerAsset } from 'expo-document-picker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { useSettings } from '@/contexts/SettingsContext';
import { watchIncomingFiles } from '@/services/files/incoming';
import { pickFile, titleOf, withPickedFile } from '@/services/files/pickedFile';
import { RENDERER_STOPPED, type Renderer } from '@/services/geopdf/importGeoPdf';
import { importFile } from '@/services/import/importFile';
import type { FromRenderer, ToRenderer } from '@/types/geoPdf';
import type { ImportReport, MergeAnswer, MergeQuestion } from '@/types/import';
import { createMailbox } from '@/utils/mailbox';
import { createPageLink, type PageLink } from '@/utils/pageLink';
import { explain, Refusal } from '@/utils/refusal';

const FAILED = 'The file could not be read or stored. Check that the device has free space, then try again.';

/** For the renderer's <EmbeddedPage>, which is mounted while they are given. */
type PageHandlers = PageLink<ToRenderer, FromRenderer>['handlers'];

type Asking = MergeQuestion & { onAnswer(answer: MergeAnswer): void };

type ImportState =
  | { step: 'picking' }
  | { step: 'working'; name: string; percent: number; page?: PageHandlers; question?: Asking }
  | ({ step: 'done' } & ImportReport)
  | { step: 'failed'; message: string };

export interface ImportRequest {
  folderId: string | null;
  /** The GeoPDF without files that the file is picked for. */
  missingId?: string;
  /** Refuses any file that is not a backup. */
  backupOnly?: boolean;
  /** A file that was sent to the app, so that none has to be picked. */
  picked?: DocumentPickerAsset;
}

/** Picks a file and imports it, once for each mount; unmounting cancels. `onEnd` is called if no file is picked. */
export function useImport(request: ImportRequest, onEnd: () => void): ImportState {
  const { folderId, missingId, backupOnly, picked: given } = request;
  const account = useAccount();
  const [state, setState] = useState<ImportState>({ step: 'picking' });
  const end = useEffectEvent(onEnd);
  const { units } = useSettings().settings;
  const currentUnits = useEffectEvent(() => units);

  useEffect(() => {
    let mounted = true;
    const link = createPageLink<ToRenderer, FromRenderer>(new Refusal(RENDERER_STOPPED));
    const answers = createMailbox<MergeAnswer>();
    const stop = (reason: Error) => [link, answers].forEach((each) => each.close(reason));
    const update = (change: { percent: number } | { page: PageHandlers } | { question?: Asking }) =>
      setState((now) => (now.step === 'working' ? { ...now, ...change } : now));

    async function openRenderer(): Promise<Renderer> {
      update({ page: link.handlers });
      return { send: await link.connected(), take: link.take };
    }

    function ask(question: MergeQuestion): Promise<MergeAnswer> {
      update({ question: { ...question, onAnswer: answers.put } });
      return answers.take().finally(() => update({ question: undefined }));
    }

    let shownPercent = 0;
    function onProgress(share: number) {
      if (!mounted) throw new Error('Cancelled');
      const percent = Math.floor(100 * share);
      if (percent !== shownPercent) update({ percent });
      shownPercent = percent;
    }

    async function run(): Promise<ImportReport | null> {
      const picked = given ?? (await pickFile());
      if (!picked) return null;
      setState({ step: 'working', name: titleOf(picked), percent: 0 });
      const options = { openRenderer, missingId, backupOnly, units: currentUnits() };
      return withPickedFile(picked, (file) => importFile({ account, folderId, file, onProgress, ask }, options));
    }

    run().then(
      (report) => mounted && (report ? setState({ step: 'done', ...report }) : end()),
      (error) => mounted && setState({ step: 'failed', message: explain(error, FAILED) }),
    );
    return () => {
      mounted = false;
      stop(new Error('Cancelled'));
    };
  }, [account, folderId, missingId, backupOnly, given]);

  return state;
}

export interface IncomingFile {
  file: DocumentPickerAsset;
  /** Makes way for the next. */
  onDone(): void;
}

/** The first of the files that were opened in the app or dropped on it. At the app's root, they outlast a sign-in. */
export function useIncomingFile(): IncomingFile | null {
  const [waiting, setWaiting] = useState<DocumentPickerAsset[]>([]);
  useEffect(() => watchIncomingFiles((files) => files.length > 0 && setWaiting((now) => [...now, ...files])), []);
  const [file] = waiting;
  return file ? { file, onDone: () => setWaiting((now) => now.filter((other) => other !== file)) } : null;
}
