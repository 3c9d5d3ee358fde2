import type { QueryDefinitions } from '../query';

const filters = [['agentId', '==']] as const;

export const QUERIES = {
  followUpsOfAgent: { collection: 'followUps', isGroup: true, filters },
  messagesOfAgent: { collection: 'messages', isGroup: true, filters },
} as const satisfies QueryDefinitions;
