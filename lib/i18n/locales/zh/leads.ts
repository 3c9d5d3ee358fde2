import type { Translation } from '../../translation';
import type { leads as english } from '../en/leads';

export const leads: Translation<typeof english> = { errors: {} };
