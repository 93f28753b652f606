import * as v from 'valibot';
import {
  defineCallable,
  emptyRequestSchema,
  invokeCallable,
} from './definition';

const getCountCallable = defineCallable({
  name: 'getCount',
  requestSchema: emptyRequestSchema,
  responseSchema: v.number(),
});

it('returns a valid response', async () => {
  expect(await invokeCallable(getCountCallable, {}, async () => 3)).toBe(3);
});

it('reports a response of the wrong shape as invalid_response', async () => {
  await expect(
    invokeCallable(getCountCallable, {}, async () => 'three'),
  ).rejects.toMatchObject({ reason: 'invalid_response' });
});

it.each([
  [
    { reason: 'invalid_input', field: 'name' },
    { reason: 'invalid_input', field: 'name' },
  ],
  [undefined, { reason: 'unreachable', field: null }],
])('converts an SDK error with details %j', async (details, expected) => {
  const error = Object.assign(new Error('failed'), { details });

  await expect(
    invokeCallable(getCountCallable, {}, () => Promise.reject(error)),
  ).rejects.toMatchObject(expected);
});
