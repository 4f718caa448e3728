import { useEffect, useRef, useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { useSettings } from '@/contexts/SettingsContext';
import { shareKml } from '@/services/share/shareKml';
import { PDF_STOPPED, sharePdf } from '@/services/share/sharePdf';
import { shareTable } from '@/services/share/shareTable';
import type { FromReportPage, ToReportPage } from '@/types/report';
import { createPageLink, type PageLink } from '@/utils/pageLink';
import { Refusal } from '@/utils/refusal';
import { useAttempt } from './useAttempt';
import { useAwakeWhile } from './useAwakeWhile';
import { useCoverScreen } from './useScreenSpace';

/** A PDF that is being made. `page` is for the <EmbeddedPage> that makes it. */
interface PdfWork {
  percent: number;
  page: PageLink<ToReportPage, FromReportPage>['handlers'];
}

/**
 * Shares Library rows. Unmounting calls off a file that is still being made. A sheet that shares must stay open until
 * `onShared`, since iOS presents the system's share sheet from that one.
 */
export function useShare(ids: string[], onShared?: () => void) {
  const account = useAccount();
  const { units } = useSettings().settings;
  const { attempt, busy, failure } = useAttempt(
    'Could not share the file. Check that there is free space, and try again.',
  );
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);
  useCoverScreen(busy);
  useAwakeWhile(busy);
  const [pdfWork, setPdfWork] = useState<PdfWork | null>(null);

  const share = (send: typeof shareKml) =>
    attempt(async () => {
      const { signal } = (running.current = new AbortController());
      await send({ account, ids, units, signal });
      if (!signal.aborted) onShared?.();
    });

  const asPdf = () =>
    share((request) => {
      const link = createPageLink<ToReportPage, FromReportPage>(new Refusal(PDF_STOPPED));
      request.signal?.addEventListener('abort', () => link.close(new Error('Cancelled')));
      const onProgress = (percent: number) => setPdfWork({ percent, page: link.handlers });
      onProgress(0);
      return sharePdf(request, { link, onProgress }).finally(() => setPdfWork(null));
    });

  return { asKml: () => share(shareKml), asTable: () => share(shareTable), asPdf, pdfWork, busy, failure };
}
