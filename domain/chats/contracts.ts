export type ChatErrorCode = never;
