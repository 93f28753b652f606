import { setGenericPassword } from 'react-native-keychain';
import { MemoryKeyValueStorage } from '../../../dev/fakes/MemoryKeyValueStorage';
import { createKeychainSecureStorage } from './keychainSecureStorage';

const mockPasswords = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getAllGenericPasswordServices: async () => [...mockPasswords.keys()],
  getGenericPassword: async ({ service }) =>
    mockPasswords.has(service) && { password: mockPasswords.get(service) },
  resetGenericPassword: async ({ service }) => mockPasswords.delete(service),
  setGenericPassword: jest.fn(async (_username, password, { service }) => {
    mockPasswords.set(service, password);
    return { service };
  }),
}));

function installApp() {
  return createKeychainSecureStorage(new MemoryKeyValueStorage());
}

describe('createKeychainSecureStorage', () => {
  it('keeps an item across a restart', async () => {
    const storage = new MemoryKeyValueStorage();
    await createKeychainSecureStorage(storage).setItem('session', 'token');

    const secureStorage = createKeychainSecureStorage(storage);

    expect(await secureStorage.getItem('session')).toBe('token');
  });

  it('returns nothing from the previous install on the first read', async () => {
    await installApp().setItem('session', 'token');

    expect(await installApp().getItem('session')).toBeNull();
  });

  it('removes an item', async () => {
    const secureStorage = installApp();
    await secureStorage.setItem('session', 'token');

    await secureStorage.removeItem('session');

    expect(await secureStorage.getItem('session')).toBeNull();
  });

  it('rejects when setGenericPassword returns false', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

    await expect(installApp().setItem('session', 'token')).rejects.toThrow(
      'setGenericPassword failed for service "session"',
    );
  });
});
