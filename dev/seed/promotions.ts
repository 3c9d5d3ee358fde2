import type { SeedContext } from './context';

export async function seedPromotions(_context: SeedContext): Promise<void> {}
