import type { Translation } from '../../translation';
import type { store as english } from '../en/store';

export const store: Translation<typeof english> = { errors: {} };
