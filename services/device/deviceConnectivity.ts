import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '../Connectivity';

// On iOS, NetInfo would request clients3.google.com every minute, for a value that is not used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Connectivity = {
  subscribe(listener) {
    // `isConnected` is `null` while the state is unknown, and a request is then worth trying.
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS does not report a change that happened while the app was suspended.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  },
};
