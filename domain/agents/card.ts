import * as z from '@/vendor/zod';

import { maskPhonesInText } from '../phonesInText';
import { buildTextSchema, citySchema, mediaUrlSchema } from '../schemas';
import type { Agent } from './agent';
import { nameSchema, serviceDistrictsSchema } from './contracts';

export const cardFormSchema = z.object({
  photoUrl: z.nullable(mediaUrlSchema),
  name: nameSchema,
  city: citySchema,
  districts: serviceDistrictsSchema,
  licenseNumber: buildTextSchema(40),
  introduction: buildTextSchema(500),
});

/** What the portal shows of an agent. */
export type PublicProfile = z.output<typeof cardFormSchema> & Pick<Agent, 'storeName' | 'contactVisible'>;

export function buildPublicProfile(agent: Agent): PublicProfile {
  const { photoUrl, city, districts, licenseNumber, contactVisible } = agent;
  const name = maskPhonesInText(agent.name).text;
  const introduction = maskPhonesInText(agent.introduction).text;
  const storeName = agent.storeName && maskPhonesInText(agent.storeName).text;
  return { photoUrl, name, city, districts, licenseNumber, introduction, storeName, contactVisible };
}
