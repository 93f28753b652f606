import { collectNotices } from './collectNotices';

const notices = collectNotices(process.cwd());

function findNotice(name: string) {
  return notices.find(notice => notice.name === name);
}

it('includes the license file of a direct dependency, unwrapped', () => {
  expect(findNotice('react')).toMatchObject({
    license: 'MIT',
    text: expect.stringContaining('obtaining a copy of this software'),
  });
});

it('includes a dependency of the domain package', () => {
  expect(findNotice('minisearch')).toBeDefined();
});

it('omits a development dependency', () => {
  expect(findNotice('knip')).toBeUndefined();
});

it('omits a private package', () => {
  expect(findNotice('@sorrel/domain')).toBeUndefined();
});
