import { useState } from 'react';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useChangeLayer, useLayers } from '@/hooks/geopdf/useLayers';
import { LayerRow } from './LayerRow';

export function LayersSheet({ onClose }: { onClose(): void }) {
  const { data: layers, isError, refetch } = useLayers();
  const changeLayer = useChangeLayer();
  const [unsaved, setUnsaved] = useState(false);

  return (
    <Sheet title="Layers" onClose={onClose} footer={<Button label="Close" onPress={onClose} />}>
      {isError && <Notice text="The layers could not be read." action={{ label: 'Try again', onPress: refetch }} />}
      {unsaved && <Notice text="That change could not be saved. Try again." />}
      {layers?.length === 0 && <Text>No GeoPDFs yet. Import one in the Library to lay it on the map.</Text>}
      {layers?.map((layer) => (
        <LayerRow
          key={layer.id}
          layer={layer}
          onChange={(change) =>
            changeLayer(layer.id, change).then(
              () => setUnsaved(false),
              () => setUnsaved(true),
            )
          }
        />
      ))}
    </Sheet>
  );
}
