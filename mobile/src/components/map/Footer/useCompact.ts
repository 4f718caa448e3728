import { useWindowDimensions } from 'react-native';
import { useMapTool } from '@/contexts/MapToolContext';

/** Below this height, the full footer and the system's bars would leave the map less than 60 % of it. */
const TALL_PX = 800;

/** Whether the footer gives up room to the map. A walker, or anyone who has asked for large text, keeps large figures. */
export function useCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return useMapTool().tapsAdd && height < TALL_PX && fontScale <= 1;
}
