import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabBar } from '@/components/shared/TabBar';
import { UndoSnackbars } from '@/components/undo/UndoSnackbars';
import type { StackRoutes, TabRoutes } from '@/types/navigation';
import { ConditionsScreen, FieldConditionsScreen } from './ConditionsScreen';
import { LibraryScreen } from './LibraryScreen';
import { MapScreen } from './MapScreen';
import { MeasurementScreen } from './MeasurementScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';
import { WeatherAnimationScreen } from './WeatherAnimationScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

function TabScreens() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Conditions" component={ConditionsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

/** `children` lie over every screen, and can navigate. */
export function Navigation({ children }: { children?: ReactNode }) {
  return (
    <View style={styles.root}>
      <NavigationContainer documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabScreens} />
          <Stack.Screen name="Measurement" component={MeasurementScreen} />
          <Stack.Screen name="FieldConditions" component={FieldConditionsScreen} />
          {/* On iOS a swipe anywhere goes back, which would take the drag along a chart or across a map. */}
          <Stack.Screen name="Profile" component={ProfileScreen} options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen
            name="WeatherAnimation"
            component={WeatherAnimationScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
        </Stack.Navigator>
        {children}
      </NavigationContainer>
      <UndoSnackbars />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
