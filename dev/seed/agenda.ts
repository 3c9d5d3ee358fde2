import type { SeedContext } from './context';

export async function seedAgenda(_context: SeedContext): Promise<void> {}
