export type PromotionErrorCode = never;
