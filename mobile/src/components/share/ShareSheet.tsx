import { Sheet } from '@/components/modals/Sheet';
import { AlertText } from '@/components/shared/AlertText';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useShare } from '@/hooks/useShare';

interface Props {
  ids: string[];
  /** The rows in words, for the title. */
  subject: string;
  onClose(): void;
}

export function ShareSheet({ ids, subject, onClose }: Props) {
  const { asKml, asTable, busy, failure } = useShare(ids, onClose);
  return (
    <Sheet
      title={`Share ${subject}`}
      onClose={onClose}
      footer={<Button label="Cancel" look="outline" onPress={onClose} />}
    >
      {failure && <Notice text={failure} />}
      {busy && <AlertText text="Making the file…" bold />}
      <Text size="detail" color="inkMuted">
        KML holds the shapes, for Google Earth or a GIS. The table holds the figures and their total, for a spreadsheet.
      </Text>
      <Button label="Share KML" icon="public" disabled={busy} onPress={asKml} />
      <Button label="Share table" icon="table-chart" disabled={busy} onPress={asTable} />
    </Sheet>
  );
}
