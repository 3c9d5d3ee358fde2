import { AppError } from '@/domain/errors';

/** Raise it, with a migration, when the shape of a stored value changes. */
const FORMAT_VERSION = 1;
/** Stands for a row that the device cannot read. It is not valid JSON. */
const UNREADABLE_TEXT = '';

type StoredEntry = readonly [key: string, text: string | null];

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly StoredEntry[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

interface StoredValues<Value> {
  values: Value[];
  /** Keys that could not be read, or whose text is not the JSON of a valid value. */
  corruptKeys: string[];
}

type Validator = (value: unknown) => boolean;

function parseJson<Value>(text: string): Value | undefined {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null;
}

/** JSON values on the device, visible to one account only. Reads never throw, so that the app always starts. */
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
    return (await this.readKeys<Value>([this.prefix + key], (value) => value !== null)).values[0];
  }

  /** Reports `keyPrefix` itself as corrupt when the keys cannot be listed. */
  async readValues<Value>(keyPrefix: string, isValid: Validator = isObject): Promise<StoredValues<Value>> {
    const keys = await this.listKeys(keyPrefix).catch(() => null);
    return keys ? this.readKeys(keys, isValid) : { values: [], corruptKeys: [keyPrefix] };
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

  /** One unreadable row fails a whole batch on Android, so a failed batch is read again key by key. */
  private async readTexts(keys: string[]): Promise<readonly StoredEntry[]> {
    try {
      return keys.length > 0 ? await this.storage.multiGet(keys) : [];
    } catch {
      if (keys.length === 1) return keys.map((key) => [key, UNREADABLE_TEXT]);
      return (await Promise.all(keys.map((key) => this.readTexts([key])))).flat();
    }
  }

  private async readKeys<Value>(keys: string[], isValid: Validator): Promise<StoredValues<Value>> {
    const result: StoredValues<Value> = { values: [], corruptKeys: [] };
    for (const [key, text] of await this.readTexts(keys)) {
      if (text === null) continue;
      const value = parseJson<Value>(text);
      if (value !== undefined && isValid(value)) result.values.push(value);
      else result.corruptKeys.push(key.slice(this.prefix.length));
    }
    return result;
  }
}
