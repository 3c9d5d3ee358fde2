import type { Translation } from '../../translation';
import type { push as english } from '../en/push';

export const push: Translation<typeof english> = {};
