import { screen } from '@testing-library/react-native';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { PUDONG } from '../support/builders';
import { selectGalleryFiles } from '../support/mocks/imagePicker';
import { listPartnerRequests, listUploadedFiles } from '../support/sandbox';
import { waitUntil } from '../support/waitUntil';

const PHOTO_FILES = ['living-room-1.jpg', 'kitchen-1.jpg', 'bedroom-1.jpg'];

async function fillNewListing(photoCount: number) {
  const agent = await backend.seedAgent();
  await launchApp({ agentId: agent.id, url: '/listings/edit' });
  selectGalleryFiles(...PHOTO_FILES.slice(0, photoCount));
  await pressControl('Gallery');
  await screen.findByRole('button', { name: `Photo ${photoCount}` });
  await fillField('Community', 'Garden Lane');
  await pressControl('District');
  await pressControl('Pudong');
  await fillField('Area', '８９.５㎡');
  await fillField('Price', '520万');
  return agent;
}

function waitForPortalRef(agentId: string) {
  return waitUntil(async () => (await backend.listRecords('listings', agentId)).find(({ portalRef }) => portalRef));
}

test('check 2: publishing with 2 photos is blocked with "At least 3 photos"', async () => {
  const agent = await fillNewListing(2);

  await pressControl('Publish');

  expect(await screen.findByText('At least 3 photos')).toBeOnTheScreen();
  expect(await backend.listRecords('listings', agent.id)).toEqual([]);
});

test('publishes a listing with 3 photos and their thumbnails', async () => {
  const agent = await fillNewListing(3);

  await pressControl('Publish');

  const listing = await waitForPortalRef(agent.id);
  const fileNames = [...listing.photoUrls, ...listing.thumbnailUrls].map((url) => url.split('/').at(-1));
  expect(listing).toMatchObject({ status: 'published', district: PUDONG, areaM2: 89.5, price: 5_200_000 });
  expect(fileNames).toHaveLength(6);
  expect((await listUploadedFiles(agent.id)).sort()).toEqual(fileNames.sort());
  expect(screen.queryByRole('heading', { name: 'New listing' })).toBeNull();
});

test('keeps the private section from the portal', async () => {
  const agent = await fillNewListing(3);
  await fillField('Unit number', 'private-1201');
  await fillField('Owner’s name', 'private-Wang');
  await fillField('Owner’s phone', '+86 138-0013-8000');
  await fillField('Private notes', 'private-note');

  await pressControl('Publish');

  const { id } = await waitForPortalRef(agent.id);
  expect(await waitUntil(() => backend.readDocument(`phones/listings_${id}`))).toMatchObject({ phone: '13800138000' });
  expect(JSON.stringify(await listPartnerRequests(id))).not.toMatch(/private-|138(0013|\*{4})8000/);
});
