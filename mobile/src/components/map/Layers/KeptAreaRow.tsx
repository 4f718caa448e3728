import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Question } from '@/components/modals/Question';
import { AlertText } from '@/components/shared/AlertText';
import { Button } from '@/components/shared/Button';
import { Control } from '@/components/shared/Control';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Text } from '@/components/shared/Text';
import { quoted } from '@/domain/library/wording';
import { expectedBytes, formatBytes, formatLayers, percentStored, storedBytes } from '@/domain/tiles/keptAreas';
import { areaActions, type ListedArea } from '@/hooks/map/useKeptAreas';
import { useAttempt } from '@/hooks/useAttempt';
import { colors, space, touchTarget } from '@/theme';
import { formatDate } from '@/utils/formatDate';
import { UNREACHABLE } from './KeepSheet';

function stateOf({ coming, kept, keptAt, waiting }: ListedArea): string {
  if (coming.length > 0) {
    const share = `${percentStored(coming)} % of about ${formatBytes(expectedBytes(coming))}`;
    return waiting ? `${share} · Waiting for your server` : `${share} · Leave the app open`;
  }
  if (!keptAt || kept.length === 0) return 'Not available offline';
  const only = kept.length === 1 ? ` · ${formatLayers(kept)} only` : '';
  return `Kept ${formatDate(keptAt)} · ${formatBytes(storedBytes(kept))}${only}`;
}

export function KeptAreaRow({ area, onShow }: { area: ListedArea; onShow(): void }) {
  const { id, name, coming } = area;
  const refreshing = useAttempt(UNREACHABLE);
  const removing = useAttempt('That change could not be saved. Try again.');
  const [asking, setAsking] = useState(false);
  const downloading = coming.length > 0;
  const problem = removing.failure ?? refreshing.failure ?? area.problem;

  function remove() {
    setAsking(false);
    void removing.attempt(() => areaActions.remove(id));
  }

  return (
    <View role="group" aria-label={name} style={styles.area}>
      <View style={styles.row}>
        <Control aria-label={`Show ${name}, ${stateOf(area)}`} onPress={onShow} style={[styles.row, styles.grows]}>
          <Icon name={downloading ? 'downloading' : area.kept.length > 0 ? 'offline-pin' : 'error-outline'} />
          <View style={styles.grows}>
            <Text bold numberOfLines={2}>
              {name}
            </Text>
            <Text size="detail" color="inkMuted">
              {stateOf(area)}
            </Text>
          </View>
        </Control>
        {downloading ? (
          <Button label="Cancel" look="outline" onPress={() => removing.attempt(() => areaActions.cancel(id))} />
        ) : (
          <>
            <IconButton
              icon="refresh"
              label={`Refresh ${name}`}
              disabled={refreshing.busy}
              onPress={() => refreshing.attempt(() => areaActions.refresh(area))}
            />
            <IconButton icon="delete-outline" label={`Remove ${name}`} onPress={() => setAsking(true)} />
          </>
        )}
      </View>
      {downloading && <ProgressBar label={`Keeping ${name}`} percent={percentStored(coming)} />}
      {!!problem && <AlertText text={problem} size="detail" color="danger" />}
      {asking && (
        <Question
          title={`Remove ${quoted(name)}?`}
          text="Its imagery and terrain will need a connection again. Your measurements stay."
          answers={[{ label: 'Remove', look: 'danger', onPress: remove }]}
          onCancel={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: space.xs, paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.rule },
  row: { minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.s },
  grows: { flex: 1 },
});
