import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextSheet } from '@/components/library/TextSheet';
import { IconButton } from '@/components/shared/IconButton';
import { readCoordinates } from '@/domain/coordinates/readCoordinates';
import { space } from '@/theme';
import type { LatLon } from '@/types/geometry';
import { Refusal } from '@/utils/refusal';

export function GoToButton({ onGo }: { onGo(place: LatLon): void }) {
  const [asking, setAsking] = useState(false);

  async function go(text: string) {
    const reading = readCoordinates(text);
    if ('problem' in reading) throw new Refusal(reading.problem);
    onGo(reading.place);
  }

  return (
    <View style={styles.aboveAttribution}>
      <IconButton look="raised" icon="pin-drop" label="Go to coordinates" onPress={() => setAsking(true)} />
      {asking && (
        <TextSheet
          title="Go to coordinates"
          label="Coordinates"
          placeholder="-15.7939, -47.8828 or a map link"
          confirmLabel="Go"
          onConfirm={go}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  aboveAttribution: { position: 'absolute', right: space.s, bottom: space.xl + space.s },
});
