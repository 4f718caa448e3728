import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  text: string;
  answers: ComponentProps<typeof Button>[];
  cancelLabel?: string;
  onCancel(): void;
}

/** Asks before something that cannot be taken back. */
export function Question({ title, text, answers, cancelLabel = 'Cancel', onCancel }: Props) {
  const buttons = [...answers, { label: cancelLabel, look: 'outline' as const, onPress: onCancel }];
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={buttons.map((button) => (
        <Button key={button.label} {...button} />
      ))}
    >
      {/* A long text scrolls, and a keyboard can scroll only what it can focus. */}
      <View tabIndex={0}>
        <Text>{text}</Text>
      </View>
    </Sheet>
  );
}
