import { useState } from 'react';
import { TextSheet } from '@/components/library/TextSheet';
import { IconButton } from '@/components/shared/IconButton';
import { useMapAim } from '@/contexts/MapAimContext';
import { readCoordinates } from '@/domain/coordinates/readCoordinates';
import { Refusal } from '@/utils/refusal';

export function GoToButton() {
  const { goTo } = useMapAim();
  const [asking, setAsking] = useState(false);

  async function go(text: string) {
    const reading = readCoordinates(text);
    if ('problem' in reading) throw new Refusal(reading.problem);
    goTo(reading.place);
  }

  return (
    <>
      <IconButton look="onDark" icon="pin-drop" label="Go to coordinates" onPress={() => setAsking(true)} />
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
    </>
  );
}
