import type { Translation } from '../../translation';
import type { promotions as english } from '../en/promotions';

export const promotions: Translation<typeof english> = { errors: {} };
