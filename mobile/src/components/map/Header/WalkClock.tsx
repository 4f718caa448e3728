import { useEffect, useState } from 'react';
import type { Walk } from '@/domain/draft/draft';
import { recordedMs } from '@/domain/draft/walk';
import { formatDuration } from '@/domain/units';

export function WalkClock({ walk }: { walk: Walk }) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return `${walk.state === 'recording' ? 'Recording' : 'Paused'} · ${formatDuration(recordedMs(walk, nowMs))}`;
}
