import * as z from '@/vendor/zod';

import { LANGUAGES } from '../language';
import { getCityOfDistrict } from '../regions';
import { buildRequiredTextSchema, citySchema, districtSchema, emptySchema } from '../schemas';
import { MAX_NAME_LENGTH, MAX_SERVICE_DISTRICTS } from './agent';

export const nameSchema = buildRequiredTextSchema(MAX_NAME_LENGTH);

export const serviceDistrictsSchema = z
  .array(districtSchema)
  .check(z.minLength(1, 'districtRequired'), z.maxLength(MAX_SERVICE_DISTRICTS, 'tooManyDistricts'));

export const invitationCodeSchema = z.string().check(
  z.overwrite((code) => code.normalize('NFKC').toUpperCase().replace(/[\s-]/g, '')),
  z.regex(/^[A-Z0-9]{8}$/, 'invalidInvitation'),
);

export const createAgentContract = {
  name: 'createAgent',
  inputSchema: z
    .object({
      name: nameSchema,
      city: citySchema,
      districts: serviceDistrictsSchema,
      storeName: z.nullish(nameSchema),
      invitationCode: z.nullish(invitationCodeSchema),
      language: z._default(z.enum(LANGUAGES), 'zh'),
    })
    .check(
      z.refine(({ city, districts }) => districts.every((district) => getCityOfDistrict(district) === city), {
        path: ['districts'],
        error: 'must all belong to city',
      }),
      z.refine(({ storeName, invitationCode }) => !storeName || !invitationCode, {
        path: ['storeName'],
        error: 'cannot be combined with invitationCode',
      }),
    ),
  resultSchema: emptySchema,
};

const deviceSchema = z.object({ token: z.string().check(z.minLength(1), z.maxLength(4096)) });

export const registerDeviceContract = { name: 'registerDevice', inputSchema: deviceSchema, resultSchema: emptySchema };

export const unregisterDeviceContract = {
  name: 'unregisterDevice',
  inputSchema: deviceSchema,
  resultSchema: emptySchema,
};
