import { StyleSheet } from 'react-native';
import { Control } from '@/components/shared/Control';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool } from '@/contexts/MapToolContext';
import { isBlank } from '@/domain/draft/draft';
import { useToolAttempt } from '@/hooks/map/useToolAttempt';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { space, touchTarget } from '@/theme';

/** Leaves the open tool: Close where that costs nothing, and otherwise Discard, which the back button never does. */
export function LeaveButton() {
  const { draft, actions } = useDraft();
  const {
    tool,
    actions: { showProfile },
  } = useMapTool();
  const attempt = useToolAttempt();
  const discards = tool !== 'profile' && !!draft && !isBlank(draft);
  const label = discards ? 'Discard' : 'Close';

  function leave() {
    showProfile(false);
    if (discards) void attempt(actions.discard, 'It could not be discarded. Try again.');
    else void actions.close();
  }
  useAndroidBack(discards ? null : leave);

  return (
    <Control aria-label={label} onPress={leave} style={styles.button}>
      <Icon name="close" color="onDark" size={20} />
      <Text size="detail" color="onDark" bold tight>
        {label}
      </Text>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.s },
});
