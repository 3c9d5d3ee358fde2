import type { SeedContext } from './context';

export async function seedStatistics(_context: SeedContext): Promise<void> {}
