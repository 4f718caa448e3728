import { useState } from 'react';
import { TypingSheet } from '@/components/modals/TypingSheet';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Field } from '@/components/shared/Field';
import { useAttempt } from '@/hooks/useAttempt';

interface Props {
  title: string;
  label: string;
  initial?: string;
  placeholder?: string;
  multiline?: boolean;
  confirmLabel: string;
  /** The sheet closes when this resolves, and shows the reason when it rejects. */
  onConfirm(text: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for one text. */
export function TextSheet({
  title,
  label,
  initial = '',
  placeholder,
  multiline,
  confirmLabel,
  onConfirm,
  onClose,
}: Props) {
  const [text, setText] = useState(initial);
  const { attempt, failure, clearFailure } = useAttempt('Could not save. Try again.');
  const confirm = () => attempt(() => onConfirm(text).then(onClose));

  return (
    <TypingSheet
      title={title}
      warning={text === initial ? null : 'It has not been saved.'}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" look="outline" onPress={onClose} />
          <Button label={confirmLabel} onPress={confirm} />
        </ButtonRow>
      }
    >
      <Field
        label={label}
        value={text}
        placeholder={placeholder}
        error={failure}
        multiline={multiline}
        numberOfLines={multiline ? 5 : 1}
        autoFocus
        selectTextOnFocus={!multiline}
        autoCorrect={!!multiline}
        enterKeyHint={multiline ? undefined : 'done'}
        onSubmitEditing={multiline ? undefined : confirm}
        onChangeText={(typed) => {
          setText(typed);
          clearFailure();
        }}
      />
    </TypingSheet>
  );
}
