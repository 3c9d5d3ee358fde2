export type ClientErrorCode = never;
