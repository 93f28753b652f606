import * as v from 'valibot';
import { FakeKeyValueStorage } from '../../dev/fakes/FakeKeyValueStorage';
import { wipeAccountStorage } from './AccountStorage';
import { createValueStore } from './valueStore';

let storage: FakeKeyValueStorage;

beforeEach(async () => {
  storage = new FakeKeyValueStorage();
  await createDraftStore('alex').writeValue('Hello');
});

function createDraftStore(userId: string) {
  return createValueStore(storage, userId, {
    name: 'draft',
    schema: v.string(),
  });
}

it('reads the value that was written', async () => {
  expect(await createDraftStore('alex').readValue()).toBe('Hello');
});

it("reads null for another account's value", async () => {
  expect(await createDraftStore('nina').readValue()).toBeNull();
});

it('reads null after removeValue', async () => {
  await createDraftStore('alex').removeValue();

  expect(await createDraftStore('alex').readValue()).toBeNull();
});

it.each(['"Hel', '42'])('reads null for the corrupt value %s', async text => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await storage.setItem('sorrel/accounts/alex/v1/values/draft', text);

  expect(await createDraftStore('alex').readValue()).toBeNull();
});

it('wipes every format version of one account and no other account', async () => {
  await storage.setItem('sorrel/accounts/alex/v0/values/draft', '"Old"');
  await createDraftStore('alexa').writeValue('Hi');

  await wipeAccountStorage(storage, 'alex');

  expect(await storage.getAllKeys()).toEqual([
    'sorrel/accounts/alexa/v1/values/draft',
  ]);
});

it('discards a write that a pending task makes after the wipe', async () => {
  const draftStore = createDraftStore('alex');
  await wipeAccountStorage(storage, 'alex');

  await draftStore.writeValue('Late');

  expect(await storage.getAllKeys()).toEqual([]);
});
