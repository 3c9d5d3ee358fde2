import type { SeedContext } from './context';

export async function seedLeads(_context: SeedContext): Promise<void> {}
