import { create } from 'zustand';

/** Unsent composer text by chat id. It stays in memory, because it can hold a number that is not masked yet. */
export const useMessageDrafts = create<Record<string, string>>(() => ({}));
