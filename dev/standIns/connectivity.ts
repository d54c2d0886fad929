import type { ConnectivityService } from '../../services/connectivity/connectivity';
import { networkStore } from './network';

export const devConnectivity: ConnectivityService = {
  subscribe(listener) {
    const reportState = () => listener(networkStore.getState().mode !== 'offline');
    reportState();
    return networkStore.subscribe(reportState);
  },
};
