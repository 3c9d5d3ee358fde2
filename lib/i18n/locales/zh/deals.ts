import type { Translation } from '../../translation';
import type { deals as english } from '../en/deals';

export const deals: Translation<typeof english> = { errors: {} };
