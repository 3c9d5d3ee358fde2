import { backend } from './backend';
import { buildListing } from './builders';
import { waitUntil } from './waitUntil';

export async function seedOwnListing(overrides = {}) {
  const { id: agentId } = await backend.seedAgent();
  return backend.seedRecord('listings', buildListing({ agentId, ...overrides }));
}

export function waitForDocument(path, isExpected) {
  return waitUntil(async () => {
    const document = await backend.readDocument(path);
    return document && isExpected(document) && document;
  });
}
