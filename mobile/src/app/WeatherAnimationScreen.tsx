import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { WeatherPlayer } from '@/components/conditions/WeatherPlayer';
import { Page } from '@/components/shared/Page';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useHoldSnackbars } from '@/hooks/useScreenSpace';
import type { StackRoutes } from '@/types/navigation';

export function WeatherAnimationScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'WeatherAnimation'>) {
  const [fullScreen, setFullScreen] = useState(false);
  useAndroidBack(fullScreen ? () => setFullScreen(false) : null);
  useHoldSnackbars();
  return (
    <Page title="Weather animation" onBack={navigation.goBack} bare={fullScreen}>
      {fullScreen && <StatusBar style="light" hidden />}
      <WeatherPlayer place={route.params} fullScreen={fullScreen} onFullScreen={setFullScreen} />
    </Page>
  );
}
