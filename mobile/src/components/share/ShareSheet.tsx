import { ProgressSheet } from '@/components/import/ProgressSheet';
import { Sheet } from '@/components/modals/Sheet';
import { AlertText } from '@/components/shared/AlertText';
import { Button } from '@/components/shared/Button';
import { UnseenPage } from '@/components/shared/EmbeddedPage';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useShare } from '@/hooks/useShare';
import reportPage from '../../../generated/report.html';

interface Props {
  ids: string[];
  /** The rows in words, for the title. */
  subject: string;
  onClose(): void;
}

export function ShareSheet({ ids, subject, onClose }: Props) {
  const { asKml, asTable, asPdf, pdfWork, busy, failure } = useShare(ids, onClose);
  if (pdfWork) {
    return (
      <ProgressSheet title="Share PDF" name={subject} percent={pdfWork.percent} onCancel={onClose}>
        <UnseenPage page={reportPage} title="PDF maker" {...pdfWork.page} />
      </ProgressSheet>
    );
  }
  return (
    <Sheet
      title={`Share ${subject}`}
      onClose={onClose}
      footer={<Button label="Cancel" look="outline" onPress={onClose} />}
    >
      {failure && <Notice text={failure} />}
      {busy && <AlertText text="Making the file…" bold />}
      <Text size="detail" color="inkMuted">
        KML is for Google Earth or a GIS, and the table for a spreadsheet. The PDF has a map and the figures, for
        anyone.
      </Text>
      <Button label="Share KML" icon="public" disabled={busy} onPress={asKml} />
      <Button label="Share table" icon="table-chart" disabled={busy} onPress={asTable} />
      <Button label="Share PDF" icon="picture-as-pdf" disabled={busy} onPress={asPdf} />
    </Sheet>
  );
}
