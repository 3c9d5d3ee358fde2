import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createS3Bucket } from './media/s3Bucket';
import { PARTNER_TIMEOUT_MS } from './partners/client';

const partnerParameters = {
  sms: { url: defineString('SMS_URL'), secret: defineSecret('SMS_SECRET') },
  push: { url: defineString('PUSH_URL'), secret: defineSecret('PUSH_SECRET') },
  portal: { url: defineString('PORTAL_URL'), secret: defineSecret('PORTAL_SECRET') },
  calls: { url: defineString('CALLS_URL'), secret: defineSecret('CALLS_SECRET') },
  payments: { url: defineString('PAYMENTS_URL'), secret: defineSecret('PAYMENTS_SECRET') },
};
const hashSecret = defineSecret('HASH_SECRET');
const bucketUrl = defineString('BUCKET_URL');
const bucketRegion = defineString('BUCKET_REGION');
const bucketAccessKeyId = defineSecret('BUCKET_ACCESS_KEY_ID');
const bucketSecretAccessKey = defineSecret('BUCKET_SECRET_ACCESS_KEY');
const partnerSecrets = Object.values(partnerParameters).map(({ secret }) => secret);

initializeApp();

// The Firebase CLI deploys each top-level export as one function.
module.exports = createFunctions(
  () => ({
    db: getFirestore(),
    auth: getAuth(),
    hashSecret: hashSecret.value(),
    getNowMs: Date.now,
    getPartnerSettings: (partner) => ({
      baseUrl: partnerParameters[partner].url.value(),
      secret: partnerParameters[partner].secret.value(),
      timeoutMs: PARTNER_TIMEOUT_MS,
    }),
    mediaBucket: createS3Bucket({
      bucketUrl: bucketUrl.value(),
      region: bucketRegion.value(),
      accessKeyId: bucketAccessKeyId.value(),
      secretAccessKey: bucketSecretAccessKey.value(),
    }),
  }),
  [hashSecret, bucketAccessKeyId, bucketSecretAccessKey, ...partnerSecrets],
);
