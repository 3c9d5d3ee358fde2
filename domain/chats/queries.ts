import { buildIndexExemption, type QueryDefinitions } from '../query';

export const QUERIES = {
  messagePage: { collection: 'messages', filters: [['agentId', '==']], orderBy: [['sentAt', 'desc']] },
  changedMessages: {
    collection: 'messages',
    filters: [
      ['agentId', '=='],
      ['updatedAt', '>='],
    ],
    orderBy: [['updatedAt', 'desc']],
  },
} as const satisfies QueryDefinitions;

export const FIELD_OVERRIDES = [
  buildIndexExemption('messages', 'content.text'),
  buildIndexExemption('chats', 'lastMessage'),
];
