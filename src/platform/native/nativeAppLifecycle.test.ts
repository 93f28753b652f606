import { AppState } from 'react-native';
import { createNativeAppLifecycle } from './nativeAppLifecycle';

describe('createNativeAppLifecycle', () => {
  it.each([
    ['active', 'active'],
    ['inactive', 'inactive'],
    ['background', 'background'],
    ['unknown', 'inactive'],
  ])('maps AppState %s to %s', (status, expectedState) => {
    const appLifecycle = createNativeAppLifecycle();
    const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

    emitChange(status);

    expect(appLifecycle.getState()).toBe(expectedState);
  });
});
