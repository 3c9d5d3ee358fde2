import type { Translation } from '../../translation';
import type { spreadsheets as english } from '../en/spreadsheets';

export const spreadsheets: Translation<typeof english> = { errors: {} };
