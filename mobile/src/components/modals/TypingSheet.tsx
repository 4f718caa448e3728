import { useState, type ComponentProps } from 'react';
import { Question } from './Question';
import { Sheet } from './Sheet';

interface Props extends ComponentProps<typeof Sheet> {
  /** What to tell a user who would lose typed text by leaving, or `null` if there is none. */
  warning?: string | null;
}

/** A sheet that asks before a tap outside it, or Back, drops what was typed. */
export function TypingSheet({ warning, onClose, children, ...props }: Props) {
  const [leaving, setLeaving] = useState(false);
  return (
    <Sheet {...props} onClose={() => (warning ? setLeaving(true) : onClose())}>
      {children}
      {leaving && warning && (
        <Question
          title="Discard what you typed?"
          text={warning}
          answers={[{ label: 'Discard', look: 'danger', onPress: onClose }]}
          cancelLabel="Keep editing"
          onCancel={() => setLeaving(false)}
        />
      )}
    </Sheet>
  );
}
