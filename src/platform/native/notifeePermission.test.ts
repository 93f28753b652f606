import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import { MemoryKeyValueStorage } from '../../../dev/fakes/MemoryKeyValueStorage';
import { createNotifeePermission } from './notifeePermission';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

function createPermission(
  os: 'ios' | 'android',
  statusName: keyof typeof AuthorizationStatus,
) {
  const settings = { authorizationStatus: AuthorizationStatus[statusName] };
  jest.replaceProperty(Platform, 'OS', os);
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  jest.mocked(notifee.requestPermission).mockResolvedValue(settings);
  return createNotifeePermission(new MemoryKeyValueStorage());
}

describe('createNotifeePermission', () => {
  it.each([
    ['ios', 'NOT_DETERMINED', 'undetermined'],
    ['ios', 'DENIED', 'denied'],
    ['ios', 'AUTHORIZED', 'granted'],
    ['ios', 'PROVISIONAL', 'granted'],
    ['android', 'DENIED', 'undetermined'],
    ['android', 'AUTHORIZED', 'granted'],
  ] as const)(
    'before a request on %s maps %s to %s',
    async (os, statusName, expectedStatus) => {
      const permission = createPermission(os, statusName);

      expect(await permission.getStatus()).toBe(expectedStatus);
    },
  );

  it('reports denied on Android after a refused request', async () => {
    const permission = createPermission('android', 'DENIED');

    await permission.requestPermission();

    expect(await permission.getStatus()).toBe('denied');
  });
});
