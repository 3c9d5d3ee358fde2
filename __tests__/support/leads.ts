import { randomInt } from 'node:crypto';

import { DISTRICT_NAMES } from '@/domain/generated/regionNames';
import { getCityOfDistrict, isCity, MAJOR_CITIES } from '@/domain/regions';

import { backend } from './backend';
import { buildProspect } from './clientBuilders';
import { postWebhook } from './sandbox';

const SPARE_DISTRICTS = Object.keys(DISTRICT_NAMES).filter((district) => {
  const city = getCityOfDistrict(district);
  return isCity(city) && !MAJOR_CITIES.includes(city);
});

/** Returns a district that no other test uses, so that a prospect reaches only this test's agents. */
export async function reserveDistrict(): Promise<string> {
  const district = SPARE_DISTRICTS[randomInt(SPARE_DISTRICTS.length)];
  const ref = backend.db.doc(`testDistricts/${district}`);
  if ((await ref.get()).exists) return reserveDistrict();
  await ref.create({});
  return district;
}

export async function sendProspect(overrides: Record<string, unknown>) {
  const prospect = buildProspect({ pushedAtMs: Date.now(), ...overrides });
  const { status, body } = await postWebhook('portalLeadWebhook', prospect);
  if (status !== 200) throw new Error(`portalLeadWebhook replied ${status}: ${JSON.stringify(body)}`);
  return prospect;
}
