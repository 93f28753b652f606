import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';
import { deleteContainer } from '../../../tests/support/reactNativeFs';
import { nativeFileSharer } from './nativeFileSharer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock(
  'react-native-fs',
  () =>
    jest.requireActual('../../../tests/support/reactNativeFs').reactNativeFs,
);

const openShareSheet = jest.mocked(Share.open);
const FILE = {
  fileName: 'diary.csv',
  mimeType: 'text/csv',
  content: 'Crème fraîche,30',
};

function getSharedPath(): string {
  return fileURLToPath(String(openShareSheet.mock.lastCall?.[0].url));
}

beforeEach(() => {
  openShareSheet.mockResolvedValue({ success: true, message: 'OK' });
});

afterEach(deleteContainer);

describe('nativeFileSharer', () => {
  it('shares a UTF-8 file with the content', async () => {
    await nativeFileSharer.shareFile(FILE);

    expect(readFileSync(getSharedPath(), 'utf8')).toBe('Crème fraîche,30');
  });

  it.each([
    [true, 'shared'],
    [false, 'cancelled'],
  ])('maps success %s to %s', async (success, expectedResult) => {
    openShareSheet.mockResolvedValue({ success, message: '' });

    expect(await nativeFileSharer.shareFile(FILE)).toBe(expectedResult);
  });

  it('deletes the cached copy in deleteSharedFiles', async () => {
    await nativeFileSharer.shareFile(FILE);

    await nativeFileSharer.deleteSharedFiles();

    expect(existsSync(getSharedPath())).toBe(false);
  });
});
