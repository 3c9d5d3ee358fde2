export type DealErrorCode = never;
