export type StoreErrorCode = never;
