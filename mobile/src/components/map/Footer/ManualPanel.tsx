import { useMapTool } from '@/contexts/MapToolContext';
import { FinishButton } from '../Save/FinishButton';
import { KindRow } from './KindRow';
import { MetresPill } from './MetresPill';
import { Readout } from './Readout';

export function ManualPanel() {
  const { sketch, selected } = useMapTool();
  return (
    <>
      <Readout hint="Tap the map to add points">
        <MetresPill label="Elevation" metres={sketch?.points.at(selected ?? -1)?.elevM} />
      </Readout>
      <KindRow>
        <FinishButton />
      </KindRow>
    </>
  );
}
