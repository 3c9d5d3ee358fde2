import type { Translation } from '../../translation';
import type { calls as english } from '../en/calls';

export const calls: Translation<typeof english> = { errors: {} };
