export type WalletErrorCode = never;
