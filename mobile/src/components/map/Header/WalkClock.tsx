import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { useDraft } from '@/contexts/DraftContext';
import { isRecording, type Walk } from '@/domain/draft/draft';
import { recordedMs } from '@/domain/draft/walk';
import { formatDuration } from '@/domain/units';
import { colors, space } from '@/theme';

export function WalkClock({ walk }: { walk: Walk }) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return `${walk.state === 'recording' ? 'Recording' : 'Paused'} · ${formatDuration(recordedMs(walk, nowMs))}`;
}

/** A strip for the other tabs, so that a walk is not left recording unseen. */
export function RunningWalk() {
  const { draft } = useDraft();
  if (!draft?.walk || !isRecording(draft)) return null;
  return (
    <View style={styles.strip}>
      <Icon name="directions-walk" size={20} />
      <Text size="detail" bold tight numberOfLines={1}>
        <WalkClock walk={draft.walk} />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    backgroundColor: colors.active,
  },
});
