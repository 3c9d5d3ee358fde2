import { AppError } from '@/domain/errors';

/** Raise it, with a migration, when the shape of a stored value changes. */
const FORMAT_VERSION = 1;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface StoredValues<Value> {
  values: Value[];
  /** Keys whose text is not valid JSON. */
  corruptKeys: string[];
}

/** JSON values on the device, visible to one account only. */
export class AccountStorage {
  private readonly prefix: string;
  private isCleared = false;

  constructor(
    private readonly storage: KeyValueStorage,
    agentId: string,
  ) {
    this.prefix = `menpai/v${FORMAT_VERSION}/${agentId}/`;
  }

  /** Returns undefined for a missing or corrupt value. */
  async readValue<Value>(key: string): Promise<Value | undefined> {
    return (await this.readKeys<Value>([this.prefix + key])).values[0];
  }

  async readValues<Value>(keyPrefix: string): Promise<StoredValues<Value>> {
    return this.readKeys(await this.listKeys(keyPrefix));
  }

  /** Throws `storageFull` when the device refuses the write. */
  async writeValues(valuesByKey: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(valuesByKey).map(([key, value]): [string, string] => [
      this.prefix + key,
      JSON.stringify(value),
    ]);
    if (this.isCleared || entries.length === 0) return;
    try {
      await this.storage.multiSet(entries);
    } catch (error) {
      throw new AppError('storageFull', `Writing ${Object.keys(valuesByKey).join(', ')} failed: ${String(error)}`);
    }
  }

  removeValue(key: string): Promise<void> {
    return this.storage.multiRemove([this.prefix + key]);
  }

  /** Removes everything and ignores later writes, which work in flight at sign-out could still make. */
  async clearValues(): Promise<void> {
    this.isCleared = true;
    const keys = await this.listKeys('');
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async listKeys(keyPrefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix + keyPrefix));
  }

  private async readKeys<Value>(keys: string[]): Promise<StoredValues<Value>> {
    const result: StoredValues<Value> = { values: [], corruptKeys: [] };
    for (const [key, text] of keys.length > 0 ? await this.storage.multiGet(keys) : []) {
      try {
        if (text !== null) result.values.push(JSON.parse(text));
      } catch {
        result.corruptKeys.push(key.slice(this.prefix.length));
      }
    }
    return result;
  }
}
