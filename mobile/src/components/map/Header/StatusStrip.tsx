import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { useDraft } from '@/contexts/DraftContext';
import { recordedMs, type Walk } from '@/domain/draft/walk';
import { formatPath } from '@/domain/library/wording';
import { formatDuration } from '@/domain/units';
import { useSaveDefaults } from '@/hooks/library/useMeasurements';
import { useOnline } from '@/hooks/useOnline';
import { colors, space } from '@/theme';

function WalkClock({ walk }: { walk: Walk }) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return `${walk.state === 'recording' ? 'Recording' : 'Paused'} · ${formatDuration(recordedMs(walk, nowMs))}`;
}

/** Says how the walk stands or, without one, which folder the next measurement goes to. */
export function StatusStrip() {
  const { draft } = useDraft();
  const path = useSaveDefaults().data?.path;
  const online = useOnline();
  const walk = draft?.method === 'gps' && draft.walk;
  const folder = !walk && !!path?.length && formatPath(path);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.strip}>
      <View style={styles.row}>
        {folder && <Icon name="folder" color="onDarkMuted" size={20} />}
        <Text size="detail" color="onDark" numberOfLines={1} ellipsizeMode="head" style={styles.text}>
          {walk ? <WalkClock walk={walk} /> : folder || 'Field Mapping'}
        </Text>
        <View accessible role="img" aria-label={online ? 'Online' : 'Offline'}>
          <Icon name={online ? 'wifi' : 'wifi-off'} color={online ? 'onDark' : 'warning'} size={20} />
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.page },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  text: { flex: 1 },
});
