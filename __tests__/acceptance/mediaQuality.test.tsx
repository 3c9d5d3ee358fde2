import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildListing } from '../support/builders';
import { selectGalleryFiles } from '../support/mocks/imagePicker';
import { waitUntil } from '../support/waitUntil';

test('check 9: adding a video and a VR tour raises the quality score by 35', async () => {
  const { id: agentId } = await backend.seedAgent();
  const { id } = await backend.seedRecord('listings', buildListing({ agentId }));
  const readScore = async () => (await backend.readDocument(`listings/${id}`)).qualityScore;
  const initialScore = await waitUntil(readScore);
  await launchApp({ agentId, url: `/listings/edit?id=${id}` });

  await pressControl('Add a video');
  selectGalleryFiles('walkthrough.mp4');
  await pressControl('Choose from gallery');
  await pressControl('Use this video');
  await pressControl('Add a VR tour');
  selectGalleryFiles('panorama-living-room.jpg', 'panorama-kitchen.jpg');
  await pressControl('Add panoramas');
  await pressControl('Save tour');
  await screen.findByText('Ready');
  await pressControl('Save');

  await waitUntil(async () => (await readScore()) === initialScore + 35);
  await launchApp({ agentId, url: `/listings/${id}` });
  expect(await screen.findByText(String(initialScore + 35))).toBeVisible();
});
