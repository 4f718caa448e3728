import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool } from '@/contexts/MapToolContext';
import { isRecording } from '@/domain/draft/draft';
import { quoted } from '@/domain/library/wording';
import { useOnline } from '@/hooks/useOnline';
import { colors, space, touchTarget } from '@/theme';
import { GoToButton } from './GoToButton';
import { LeaveButton } from './LeaveButton';
import { SaveFolder } from './SaveFolder';
import { WalkClock } from './WalkClock';

function Status() {
  const { draft } = useDraft();
  const doing = draft?.split ? 'Splitting' : draft?.original && 'Editing';
  if (!draft || (!draft.walk && !doing)) return <SaveFolder />;
  return (
    <Text size="detail" color="onDark" numberOfLines={1} tight>
      {draft.walk && (isRecording(draft) || !doing) ? (
        <WalkClock walk={draft.walk} />
      ) : (
        `${doing} ${quoted(draft.details.name ?? '')}`
      )}
    </Text>
  );
}

/** Says how the walk stands, what is being edited, or else which folder the next measurement goes to. */
export function StatusStrip() {
  const { tool } = useMapTool();
  const online = useOnline();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.strip}>
      <View style={styles.row}>
        <View style={styles.status}>
          <Status />
        </View>
        <View accessible role="img" aria-label={online ? 'Online' : 'Offline'}>
          <Icon name={online ? 'wifi' : 'wifi-off'} color={online ? 'onDark' : 'warning'} size={20} />
        </View>
        <GoToButton />
        {tool && <LeaveButton />}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.page },
  row: { minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.m },
  status: { flex: 1, paddingRight: space.s },
});
