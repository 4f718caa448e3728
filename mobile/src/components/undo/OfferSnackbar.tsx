import { useEffect, useEffectEvent } from 'react';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { useUndo } from '@/contexts/UndoContext';
import { describeLater } from '@/domain/library/wording';
import { useAttempt } from '@/hooks/useAttempt';
import { useCountdown } from '@/hooks/useCountdown';
import type { UndoOffer } from '@/types/library';
import { Snackbar } from './Snackbar';

const UNDO_MS = 10_000;

interface Props {
  offer: UndoOffer;
  /** False while it waits its turn behind newer offers. */
  shown: boolean;
  seen: boolean;
}

export function OfferSnackbar({ offer, shown, seen }: Props) {
  const { undo, expire } = useUndo();
  const { attempt, busy, failure } = useAttempt('Could not undo. Try again.');
  const { leftMs, restart } = useCountdown(UNDO_MS, shown && seen && !busy);

  // An offer that could not be ended still stands, so it gets its time again.
  const end = () => void expire(offer.id).catch(restart);
  const onTimeUp = useEffectEvent(end);
  useEffect(() => {
    if (leftMs === 0) onTimeUp();
  }, [leftMs]);

  function takeBack() {
    restart();
    void attempt(() => undo(offer.id));
  }

  if (!shown || leftMs === 0) return null;
  // A deletion or a discard has no close button: a tap that just missed Undo would make it permanent.
  const dismissible = offer.kind !== 'delete' && offer.kind !== 'discard';
  return (
    <Snackbar
      text={offer.summary}
      warning={describeLater(offer.alsoUndoes)}
      failure={failure}
      clock={{ leftMs, totalMs: UNDO_MS }}
    >
      {dismissible && <IconButton icon="close" label="Dismiss" onPress={end} />}
      <Button label="Undo" onPress={takeBack} />
    </Snackbar>
  );
}
