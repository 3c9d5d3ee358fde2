import type { SeedContext } from './context';

export async function seedChats(_context: SeedContext): Promise<void> {}
