import type { ReactNode } from 'react';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/shared/Button';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Text } from '@/components/shared/Text';
import { useAwakeWhile } from '@/hooks/useAwakeWhile';

interface Props {
  title: string;
  /** Of the file that is read or written. */
  name: string;
  percent: number;
  onCancel(): void;
  children?: ReactNode;
}

/** Long work is not lost to a stray tap beside the sheet: only Cancel or the back button ends it. */
export function ProgressSheet({ title, name, percent, onCancel, children }: Props) {
  useAwakeWhile(true);
  return (
    <Sheet
      title={title}
      keepsOpen
      onClose={onCancel}
      footer={<Button label="Cancel" look="outline" onPress={onCancel} />}
    >
      <Text bold>{name}</Text>
      <ProgressBar label={`${title} progress`} percent={percent} />
      <Text size="detail">{percent} % · Keep the app open</Text>
      {children}
    </Sheet>
  );
}
