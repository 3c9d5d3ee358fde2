import { getCityOfDistrict } from '@/domain/regions';

import { backend } from './backend';
import { buildListing, generatePhone } from './builders';
import { reserveDistrict, sendProspect } from './leads';

/** Seeds an agent with a listing, and has the portal push a lead that the listing fits. */
export async function seedAgentWithLead() {
  const district = await reserveDistrict();
  const city = getCityOfDistrict(district);
  const agentPhone = generatePhone();
  const agent = await backend.seedAgent({ phone: agentPhone, city, districts: [district] });
  await backend.seedRecord('listings', buildListing({ agentId: agent.id, city, district }));
  return { agent, agentPhone, prospect: await sendProspect({ district }) };
}
