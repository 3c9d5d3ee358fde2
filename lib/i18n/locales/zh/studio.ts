import type { Translation } from '../../translation';
import type { studio as english } from '../en/studio';

export const studio: Translation<typeof english> = { errors: {} };
