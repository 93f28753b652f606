import NetInfo from '@react-native-community/netinfo';
import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { createNetInfoNetworkMonitor } from './netInfoNetworkMonitor';

const netInfo = jest.mocked(NetInfo);

function emitState(isConnected: boolean | null): void {
  const [listener] = netInfo.addEventListener.mock.lastCall;
  listener({ isConnected, isInternetReachable: false });
}

describe('createNetInfoNetworkMonitor', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
    const monitor = createNetInfoNetworkMonitor(new FakeAppLifecycle());

    emitState(isConnected);

    expect(monitor.isOnline()).toBe(expected);
  });

  it('notifies a listener only when the value changes', () => {
    const listener = jest.fn();
    createNetInfoNetworkMonitor(new FakeAppLifecycle()).subscribe(listener);

    [true, false, false, true].forEach(emitState);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('disables the reachability request', () => {
    createNetInfoNetworkMonitor(new FakeAppLifecycle());

    const [configuration] = netInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  it('refreshes when the app becomes active', () => {
    const appLifecycle = new FakeAppLifecycle();
    createNetInfoNetworkMonitor(appLifecycle);

    appLifecycle.setState('background');
    appLifecycle.setState('active');

    expect(netInfo.refresh).toHaveBeenCalledTimes(1);
  });
});
