import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/keyValueStorage';

const FORMAT_VERSION = 1;

/** The accounts wiped since launch. Their pending tasks can still try to write. */
const wipedUserIds = new WeakMap<KeyValueStorage, Set<string>>();

export interface ReadResult<T> {
  /** The valid values by name. A missing value is in neither field. */
  values: Map<string, T>;
  corruptNames: string[];
}

function getAccountPrefix(userId: string): string {
  return `sorrel/accounts/${userId}/`;
}

async function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** Removes every value of userId, in every format version, and discards its later writes. */
export async function wipeAccountStorage(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  wipedUserIds.set(storage, new Set(wipedUserIds.get(storage)).add(userId));
  await storage.removeMany(await listKeys(storage, getAccountPrefix(userId)));
}

/** The JSON values of one account, validated on read. */
export class AccountStorage {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {
    this.prefix = `${getAccountPrefix(userId)}v${FORMAT_VERSION}/`;
  }

  async listNames(): Promise<string[]> {
    const keys = await listKeys(this.storage, this.prefix);
    return keys.map(key => key.slice(this.prefix.length));
  }

  async readValues<T>(
    names: readonly string[],
    schema: v.GenericSchema<unknown, T>,
  ): Promise<ReadResult<T>> {
    const result: ReadResult<T> = { values: new Map(), corruptNames: [] };
    if (names.length === 0) {
      return result;
    }
    const texts = await this.storage.getMany(this.getKeys(names));
    const jsonSchema = v.pipe(v.string(), v.parseJson(), schema);
    for (const name of names) {
      const text = texts[this.prefix + name];
      if (text === null) {
        continue;
      }
      const parsed = v.safeParse(jsonSchema, text, { abortEarly: true });
      if (parsed.success) {
        result.values.set(name, parsed.output);
      } else {
        console.warn(`Stored value ${name} does not match its schema`);
        result.corruptNames.push(name);
      }
    }
    return result;
  }

  /** Writes every value in one storage call. */
  writeValues(valuesByName: ReadonlyMap<string, unknown>): Promise<void> {
    if (wipedUserIds.get(this.storage)?.has(this.userId)) {
      return Promise.resolve();
    }
    const entries: Record<string, string> = {};
    for (const [name, value] of valuesByName) {
      entries[this.prefix + name] = JSON.stringify(value);
    }
    return this.storage.setMany(entries);
  }

  removeValues(names: readonly string[]): Promise<void> {
    return this.storage.removeMany(this.getKeys(names));
  }

  private getKeys(names: readonly string[]): string[] {
    return names.map(name => this.prefix + name);
  }
}
