import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../Connectivity';

export const deviceConnectivity: Connectivity = {
  // `isConnected` is `null` while the state is unknown, and a request is then worth trying.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
