import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a third party's host to tell whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: true });
