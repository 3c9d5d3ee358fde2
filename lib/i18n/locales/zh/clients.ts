import type { Translation } from '../../translation';
import type { clients as english } from '../en/clients';

export const clients: Translation<typeof english> = { errors: {} };
