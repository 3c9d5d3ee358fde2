import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from './app';
import { backend } from './backend';
import { buildListing } from './builders';
import { selectGalleryFiles } from './mocks/imagePicker';
import { waitUntil } from './waitUntil';

export async function openEditor(agentId: string, url: string, device = undefined) {
  const app = await launchApp({ agentId, url, device });
  await screen.findByLabelText('Community');
  return { ...app, agentId, restartApp: () => openEditor(agentId, url, app.device) };
}

export async function openNewListing() {
  return openEditor((await backend.seedAgent()).id, '/listings/edit');
}

export async function seedListing(overrides = {}) {
  return backend.seedRecord('listings', buildListing({ agentId: (await backend.seedAgent()).id, ...overrides }));
}

export async function openExistingListing(overrides = {}) {
  const listing = await seedListing(overrides);
  return { ...(await openEditor(listing.agentId, `/listings/edit?id=${listing.id}`)), listing };
}

/** Waits until a write of the app has reached the agent's only listing. */
export function waitForSavedListing(agentId: string) {
  return waitUntil(async () => {
    const { docs } = await backend.db.collection('listings').where('agentId', '==', agentId).get();
    return docs.map((document) => document.data()).find(({ mutationIds }) => mutationIds);
  });
}

export async function addGalleryPhoto() {
  selectGalleryFiles('kitchen-1.jpg');
  await pressControl('Gallery');
}

export function findPhoto(position: number, status: string) {
  return screen.findByRole('button', { name: `Photo ${position}`, value: { text: status } });
}
