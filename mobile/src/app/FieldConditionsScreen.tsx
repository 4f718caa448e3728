import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { ConditionsPage } from '@/components/conditions/ConditionsPage';
import { Report } from '@/components/conditions/Report';
import { roughly } from '@/domain/flight/snapshot';
import type { StackRoutes } from '@/types/navigation';

export function FieldConditionsScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'FieldConditions'>) {
  const active = useIsFocused();
  const place = useMemo(() => roughly(route.params.place), [route.params.place]);
  return (
    <ConditionsPage title={`Conditions at ${route.params.name}`} onBack={navigation.goBack}>
      <Report place={place} active={active} />
    </ConditionsPage>
  );
}
