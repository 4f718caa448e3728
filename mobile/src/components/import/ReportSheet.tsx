import { HiddenNotice } from '@/components/library/HiddenNotice';
import { Sheet } from '@/components/modals/Sheet';
import { AlertText } from '@/components/shared/AlertText';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useFolderPath } from '@/hooks/library/useLibraryQuery';
import { useShowOnMap } from '@/hooks/library/useShowOnMap';
import { useAttempt } from '@/hooks/useAttempt';
import type { ImportReport } from '@/types/import';

interface Props {
  title: string;
  report: ImportReport;
  onClose(): void;
}

export function ReportSheet({ title, report: { lines, shown }, onClose }: Props) {
  const showOnMap = useShowOnMap();
  const { attempt, failure } = useAttempt('That could not be shown. Try again.');
  const { data: path } = useFolderPath(shown && 'id' in shown ? shown.id : null);
  const [headline = '', ...remarks] = lines;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Close" look={shown ? 'outline' : 'primary'} onPress={onClose} />
          {shown && <Button label="Show on map" onPress={() => attempt(() => showOnMap(shown).then(onClose))} />}
        </ButtonRow>
      }
    >
      <AlertText text={headline} size="heading" />
      {remarks.map((remark) => (
        <Text key={remark} size="detail">
          {remark}
        </Text>
      ))}
      <HiddenNotice path={path} />
      {failure && <Notice text={failure} />}
    </Sheet>
  );
}
