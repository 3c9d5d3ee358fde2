import type { SeedContext } from './context';

export async function seedDeals(_context: SeedContext): Promise<void> {}
