import { createStore, type StoreApi } from 'zustand/vanilla';

import { maskPhonesInText } from '@/domain/phonesInText';
import * as z from '@/vendor/zod';

import type { AccountStorage } from '../sync/accountStorage';

const STORAGE_KEY = 'messageDrafts';
const textByChatIdSchema = z.record(z.string(), z.string());

type TextByChatId = z.infer<typeof textByChatIdSchema>;

/** The unsent composer text of each chat. The stored copy has its phone numbers masked, as the sent message will. */
export class MessageDrafts {
  readonly store: StoreApi<TextByChatId> = createStore<TextByChatId>(() => ({}));
  private readonly loading: Promise<void>;

  constructor(private readonly storage: AccountStorage) {
    this.loading = storage.readValue(STORAGE_KEY).then((storedValue) => {
      this.store.setState((typedTexts) => ({ ...textByChatIdSchema.safeParse(storedValue).data, ...typedTexts }));
    });
  }

  setText(chatId: string, text: string): void {
    this.store.setState({ [chatId]: text });
    // On a full device the text stays in the composer, and sending it reports `storageFull`.
    this.saveTexts().catch(() => undefined);
  }

  private async saveTexts(): Promise<void> {
    await this.loading;
    const entries = Object.entries(this.store.getState())
      .filter(([, text]) => text !== '')
      .map(([chatId, text]) => [chatId, maskPhonesInText(text).text]);
    await this.storage.writeValues({ [STORAGE_KEY]: Object.fromEntries(entries) });
  }
}
