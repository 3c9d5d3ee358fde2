import type { SeedContext } from './context';

export async function seedStudio(_context: SeedContext): Promise<void> {}
