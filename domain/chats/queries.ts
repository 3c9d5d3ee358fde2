import type { FieldOverride, QueryDefinitions } from '../query';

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

export const FIELD_OVERRIDES: FieldOverride[] = [
  { collectionGroup: 'messages', fieldPath: 'content.text', indexes: [] },
  { collectionGroup: 'chats', fieldPath: 'lastMessage', indexes: [] },
];
