import { launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

describe('nativePhotoPicker', () => {
  it.each([
    [{ didCancel: true }, { status: 'cancelled' }],
    [{ errorCode: 'permission' as const }, { status: 'denied' }],
    [
      { assets: [{ uri: 'file:///cache/a.jpg' }] },
      { status: 'picked', temporaryUri: 'file:///cache/a.jpg' },
    ],
  ])('maps %j to %j', async (response, expectedResult) => {
    jest.mocked(launchImageLibrary).mockResolvedValue(response);

    expect(await nativePhotoPicker.pickPhoto()).toEqual(expectedResult);
  });

  it('rejects for any other error code', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

    await expect(nativePhotoPicker.pickPhoto()).rejects.toThrow(
      'errorCode others',
    );
  });
});
