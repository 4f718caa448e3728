import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Report } from '@/components/conditions/Report';
import { Choice } from '@/components/shared/Choice';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { roughly } from '@/domain/flight/snapshot';
import { useClock } from '@/hooks/conditions/useClock';
import { usePlace, type PlaceSource } from '@/hooks/conditions/usePlace';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { space } from '@/theme';
import type { StackRoutes } from '@/types/navigation';
import { formatAgo } from '@/utils/formatDate';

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

const OLD_FIX_MS = 10 * 60_000;

/** Says why there is no position, or that it may no longer be where the user stands. */
function PositionNotice({ fixedAtMs, active }: { fixedAtMs?: number; active: boolean }) {
  const { access, request, openSettings } = useLocationAccess(active);
  const nowMs = useClock();
  if (access === 'undetermined' || access === 'denied' || access === 'off') {
    const action =
      access === 'undetermined' ? { label: 'Allow', onPress: request } : { label: 'Settings', onPress: openSettings };
    const why = access === 'off' ? 'switched off' : 'not allowed';
    return <Notice icon="location-off" text={`Location is ${why}. The map centre still works.`} action={action} />;
  }
  if (fixedAtMs === undefined) return <Notice icon="gps-not-fixed" text="Finding your position…" />;
  if (nowMs - fixedAtMs < OLD_FIX_MS) return null;
  return <Notice icon="gps-not-fixed" text={`Your position is from ${formatAgo(fixedAtMs, nowMs)}.`} />;
}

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

const styles = StyleSheet.create({ content: { gap: space.s, paddingHorizontal: space.m, paddingBottom: space.m } });
