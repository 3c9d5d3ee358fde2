import type { Translation } from '../../translation';
import type { chats as english } from '../en/chats';

export const chats: Translation<typeof english> = { errors: {} };
