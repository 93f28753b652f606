import type * as v from 'valibot';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { AccountStorage } from './AccountStorage';

export interface ValueDefinition<T> {
  /** Unique among an account's values, such as "messageDraft". */
  name: string;
  schema: v.GenericSchema<unknown, T>;
}

/** One value that is never synced. Every method rejects on an I/O error. */
export interface ValueStore<T> {
  /** Resolves to null when the value is missing or corrupt. */
  readValue(): Promise<T | null>;
  writeValue(value: T): Promise<void>;
  removeValue(): Promise<void>;
}

export function createValueStore<T>(
  keyValueStorage: KeyValueStorage,
  userId: string,
  definition: ValueDefinition<T>,
): ValueStore<T> {
  const storage = new AccountStorage(keyValueStorage, userId);
  const name = `values/${definition.name}`;
  return {
    async readValue() {
      const { values } = await storage.readValues([name], definition.schema);
      return values.get(name) ?? null;
    },
    writeValue: value => storage.writeValues(new Map([[name, value]])),
    removeValue: () => storage.removeValues([name]),
  };
}
