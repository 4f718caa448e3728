import * as Location from 'expo-location';

/** Only `granted` gives fixes good enough to measure with. `off` is the device's own location switch. */
export type Access = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'off';

export async function checkAccess(): Promise<Access> {
  // With the switch off, Android grants a watch and never delivers, and iOS reports every app as denied.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { status, android, ios } = await Location.getForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED) return status;
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
}

/** Whether there is a position to show, if only a rough one. */
export const allowsPosition = (access?: Access): boolean => access === 'granted' || access === 'approximate';

/** Shows the system's question, where the system still allows one. */
export const requestAccess = (): Promise<unknown> => Location.requestForegroundPermissionsAsync();
