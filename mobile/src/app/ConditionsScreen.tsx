import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ConditionsPage } from '@/components/conditions/ConditionsPage';
import { PositionNotice } from '@/components/conditions/PositionNotice';
import { Report } from '@/components/conditions/Report';
import { Choice } from '@/components/shared/Choice';
import { Notice } from '@/components/shared/Notice';
import { usePlace, type PlaceSource } from '@/hooks/conditions/usePlace';

const SOURCES = { centre: 'Map centre', position: 'My position' };

export function ConditionsScreen() {
  const active = useIsFocused();
  const [source, setSource] = useState<PlaceSource>('centre');
  const { place, fixedAtMs, zoomedOut } = usePlace(source, active);
  return (
    <ConditionsPage title="Conditions">
      <Choice<PlaceSource> options={SOURCES} value={source} onChange={setSource} />
      {source === 'position' && <PositionNotice fixedAtMs={fixedAtMs} active={active} />}
      {source === 'centre' && zoomedOut && (
        <Notice icon="public" text="The map is zoomed far out. Move it to your site." />
      )}
      {place && <Report place={place} active={active} />}
    </ConditionsPage>
  );
}
