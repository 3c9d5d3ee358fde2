export type StudioErrorCode = never;
