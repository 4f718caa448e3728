import type { ReactNode } from 'react';
import { TypingSheet } from '@/components/modals/TypingSheet';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Notice } from '@/components/shared/Notice';

interface Props {
  title: string;
  confirmLabel: string;
  busy?: boolean;
  failure?: string | null;
  /** Said before Back drops what was typed. */
  warning?: string | null;
  onConfirm(): void;
  onClose(): void;
  children: ReactNode;
}

/** A sheet of fields above Cancel and one other button. */
export function FormSheet({ title, confirmLabel, busy, failure, warning, onConfirm, onClose, children }: Props) {
  const footer = (
    <>
      {!!failure && <Notice text={failure} />}
      <ButtonRow>
        <Button label="Cancel" look="outline" disabled={busy} onPress={onClose} />
        <Button label={confirmLabel} disabled={busy} onPress={onConfirm} />
      </ButtonRow>
    </>
  );
  return (
    <TypingSheet keepsOpen {...{ title, warning, onClose, footer }}>
      {children}
    </TypingSheet>
  );
}
