import type { SecureStore } from './services/types';
import type { AccountStorage } from './sync/accountStorage';

/** `UploadQueue` keeps every file whose URI appears in a value under this prefix. */
export const AUTOSAVE_KEY_PREFIX = 'autosave/';

interface StoredEntry<Content> {
  content: Content;
  secretKey: string;
}

export interface AutosaveEntry<Content> {
  content: Content;
  secret: string | null;
}

/** The unsaved state of one form. Its secret, such as a raw phone number, is kept in the secure store. */
export class Autosave<Content> {
  private readonly storage: AccountStorage;
  private readonly key: string;
  private readonly secretKey: string;

  constructor(
    { agentId, storage }: { agentId: string; storage: AccountStorage },
    private readonly secureStore: SecureStore,
    formName: string,
  ) {
    this.storage = storage;
    this.key = AUTOSAVE_KEY_PREFIX + formName;
    this.secretKey = `autosave.${agentId}.${formName}`;
  }

  async readEntry(): Promise<AutosaveEntry<Content> | null> {
    const entry = await this.storage.readValue<StoredEntry<Content>>(this.key);
    if (!entry) return null;
    return { content: entry.content, secret: await this.secureStore.getItem(this.secretKey).catch(() => null) };
  }

  writeContent(content: Content): Promise<void> {
    return this.storage.writeValues({ [this.key]: { content, secretKey: this.secretKey } });
  }

  writeSecret(secret: string | null): Promise<void> {
    return secret === null
      ? this.secureStore.removeItem(this.secretKey)
      : this.secureStore.setItem(this.secretKey, secret);
  }

  async removeEntry(): Promise<void> {
    await Promise.all([this.storage.removeValue(this.key), this.writeSecret(null)]);
  }
}

/** Call it at sign-out, before `storage` is cleared: the secure store cannot list its keys. */
export async function removeAutosaveSecrets(storage: AccountStorage, secureStore: SecureStore): Promise<void> {
  const { values } = await storage.readValues<StoredEntry<unknown>>(AUTOSAVE_KEY_PREFIX);
  await Promise.all(values.map(({ secretKey }) => secureStore.removeItem(secretKey)));
}
