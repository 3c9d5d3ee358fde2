import type { Translation } from '../../translation';
import type { poster as english } from '../en/poster';

export const poster: Translation<typeof english> = {};
