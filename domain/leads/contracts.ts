export type LeadErrorCode = never;
