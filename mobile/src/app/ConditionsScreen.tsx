import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PositionNotice } from '@/components/conditions/PositionNotice';
import { Report } from '@/components/conditions/Report';
import { Choice } from '@/components/shared/Choice';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { roughly } from '@/domain/flight/snapshot';
import { usePlace, type PlaceSource } from '@/hooks/conditions/usePlace';
import { space } from '@/theme';
import type { StackRoutes } from '@/types/navigation';

const SOURCES = { centre: 'Map centre', position: 'My position' };

function ConditionsPage({ children, ...page }: ComponentProps<typeof Page>) {
  return (
    <Page {...page}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { gap: space.s, paddingHorizontal: space.m, paddingBottom: space.m } });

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

export function FieldConditionsScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'FieldConditions'>) {
  const active = useIsFocused();
  const place = useMemo(() => roughly(route.params.place), [route.params.place]);
  return (
    <ConditionsPage title={`Conditions at ${route.params.name}`} onBack={navigation.goBack}>
      <Report place={place} active={active} />
    </ConditionsPage>
  );
}
