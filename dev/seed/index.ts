import { createDependencies } from '@/functions/src/dependencies';

import { createLocalEnvironment } from '../backend/environment';
import type { BackendAddress } from '../settings';
import { seedAgenda } from './agenda';
import { seedAgents } from './agents';
import { seedChats } from './chats';
import { seedClients } from './clients';
import { seedDeals } from './deals';
import { seedLeads } from './leads';
import { seedListings } from './listings';
import { seedPromotions } from './promotions';
import { seedStatistics } from './statistics';
import { seedStudio } from './studio';

/** Fills the emulators with one Shanghai store. Each step may refer to the records of the steps before it. */
export async function seedDemoData(address: BackendAddress): Promise<void> {
  const context = { ...createDependencies(createLocalEnvironment()), address };
  await seedAgents(context);
  await seedListings(context);
  await seedClients(context);
  await seedStudio(context);
  await seedDeals(context);
  await seedStatistics(context);
  await seedPromotions(context);
  await seedAgenda(context);
  await seedChats(context);
  await seedLeads(context);
}
