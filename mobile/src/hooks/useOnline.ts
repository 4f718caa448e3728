import { useNetInfo } from '@react-native-community/netinfo';
import '@/services/network';

/** Whether the device has a network. The backend may still be out of reach. */
export const useOnline = (): boolean => useNetInfo().isConnected !== false;
