import type { ReactNode } from 'react';
import { Card } from '@/components/shared/Card';
import { Text } from '@/components/shared/Text';

/** A titled card. `note` is its small print. */
export function Section({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <Card role="group" aria-label={title}>
      <Text role="heading" size="heading" color="onDark">
        {title}
      </Text>
      {children}
      {note && (
        <Text size="caption" color="onDarkMuted">
          {note}
        </Text>
      )}
    </Card>
  );
}
