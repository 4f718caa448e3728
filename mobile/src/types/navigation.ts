import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Bounds, LatLon } from './geometry';

export type TabRoutes = {
  /** `fit` shows those bounds; `shownId` highlights that measurement. */
  Map: { fit?: Bounds; shownId?: string } | undefined;
  Library: undefined;
  Conditions: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Measurement: { id: string };
  Profile: { measurementId: string } | { line: LatLon[] };
  FieldConditions: { name: string; place: LatLon };
  WeatherAnimation: LatLon;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the library is typed by merging into this
    interface RootParamList extends StackRoutes {}
  }
}
