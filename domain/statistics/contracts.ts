import { emptySchema } from '../schemas';

/** Pulls the caller's city at once, for the first agent of a city that the daily job has not covered yet. */
export const requestMarketStatsContract = {
  name: 'requestMarketStats',
  inputSchema: emptySchema,
  resultSchema: emptySchema,
};
