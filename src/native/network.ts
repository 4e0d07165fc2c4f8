import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../shared/application/ports/network';

const listeners = new Set<(isOnline: boolean) => void>();

const report = (isOnline: boolean): void =>
  listeners.forEach(listener => listener(isOnline));

/** Configuring comes first: it replaces NetInfo's Google address and ends earlier subscriptions. */
function probe(serverUrl: string): void {
  const hasServer = serverUrl !== '';
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityShouldRun: () => hasServer,
    useNativeReachability: false,
    async reachabilityTest({ ok }) {
      // Android's own "no internet" can overwrite this answer in NetInfo's state.
      report(ok);
      return ok;
    },
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const isServerSilent = hasServer && isInternetReachable === false;
    report(isConnected !== false && !isServerSilent);
  });
}

export const network: Network = {
  fetch: (url, init) => fetch(url, init),

  watchOnline(serverUrl, listener) {
    listeners.add(listener);
    probe(serverUrl);
    return () => void listeners.delete(listener);
  },
};
