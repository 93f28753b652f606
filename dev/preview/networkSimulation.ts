import type { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';

// A request for an unregistered blob URL ends in a network error and sends nothing.
const UNREACHABLE_URL = `blob:${location.origin}/offline`;

/** The browser's own fetch. Dev controls use it, so that they work while the phone is offline. */
export const fetchFromHost = window.fetch.bind(window);

/** Fails the page's new and open requests while `networkMonitor` reports offline. */
export function simulateNetwork(networkMonitor: FakeNetworkMonitor): void {
  let connection = new AbortController();

  networkMonitor.subscribe(isOnline => {
    if (!isOnline) {
      connection.abort(new TypeError('Network request failed'));
      connection = new AbortController();
    }
  });

  window.fetch = (input, init) => {
    if (!networkMonitor.isOnline()) {
      return fetchFromHost(UNREACHABLE_URL);
    }
    const signal = init?.signal
      ? AbortSignal.any([init.signal, connection.signal])
      : connection.signal;
    return fetchFromHost(input, { ...init, signal });
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method: string, url: string | URL): void {
      super.open(method, networkMonitor.isOnline() ? url : UNREACHABLE_URL);
      const unsubscribe = networkMonitor.subscribe(() => this.abort());
      this.addEventListener('loadend', unsubscribe);
    }
  };

  // The offline switch of the browser's developer tools reaches the app too.
  window.addEventListener('offline', () => networkMonitor.setOnline(false));
  window.addEventListener('online', () => networkMonitor.setOnline(true));
}
