import { create } from 'zustand';

/** Whether the sheet that explains the notification permission is open. */
export const usePushOffer = create(() => ({ isOpen: false }));
