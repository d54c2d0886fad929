import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { ConnectivityService } from './connectivity';

export const expoConnectivity: ConnectivityService = {
  subscribe(listener) {
    const reportState = ({ isConnected }: NetworkState) => listener(isConnected === true);
    // Android emits no initial event when the app starts without a network.
    getNetworkStateAsync().then(reportState, () => listener(false));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
