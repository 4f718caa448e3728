import { Sheet } from '@/components/modals/Sheet';
import { AlertText } from '@/components/shared/AlertText';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import type { ImportReport } from '@/types/import';

interface Props {
  title: string;
  report: ImportReport;
  onClose(): void;
}

export function ReportSheet({ title, report: { lines }, onClose }: Props) {
  const [headline = '', ...remarks] = lines;
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Close" onPress={onClose} />}>
      <AlertText text={headline} bold />
      {remarks.map((remark) => (
        <Text key={remark}>{remark}</Text>
      ))}
    </Sheet>
  );
}
