import type {
  Locks,
  Network,
} from '../../src/shared/application/ports/network';

export const network: Network = {
  fetch: (url, init) => fetch(url, init),
  watchOnline(_serverUrl, listener) {
    const watching = new AbortController();
    const report = (): void => listener(navigator.onLine);
    addEventListener('online', report, watching);
    addEventListener('offline', report, watching);
    report();
    return () => watching.abort();
  },
};

export const locks: Locks = {
  hold: async (name, work) => await navigator.locks.request(name, work),
};
