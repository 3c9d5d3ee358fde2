import type { QueryDefinitions } from '../query';

export const QUERIES = {
  callsByStatus: { collection: 'calls', filters: [['status', 'in']] },
  callsOfClient: { collection: 'calls', filters: [['clientId', '==']] },
  callsOfTarget: {
    collection: 'calls',
    filters: [
      ['target.collection', '=='],
      ['target.recordId', '=='],
    ],
  },
} as const satisfies QueryDefinitions;
