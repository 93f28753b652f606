import { mergeMessageWindow } from './mergeMessages';

it('keeps a message that has left the window', () => {
  const merged = mergeMessageWindow(
    [{ id: 'a' }, { id: 'b' }],
    [{ id: 'b' }, { id: 'c' }],
  );

  expect(merged).toEqual([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
});

it('takes the latest version of a message', () => {
  const merged = mergeMessageWindow(
    [{ id: 'a', isRead: false }],
    [{ id: 'a', isRead: true }],
  );

  expect(merged).toEqual([{ id: 'a', isRead: true }]);
});

it('drops loaded messages that do not overlap the window', () => {
  expect(mergeMessageWindow([{ id: 'a' }], [{ id: 'z' }])).toEqual([
    { id: 'z' },
  ]);
});
