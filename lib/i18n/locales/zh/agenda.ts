import type { Translation } from '../../translation';
import type { agenda as english } from '../en/agenda';

export const agenda: Translation<typeof english> = {};
