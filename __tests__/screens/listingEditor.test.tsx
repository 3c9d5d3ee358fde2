import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { addTimestamp } from '@/functions/src/core/records';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import {
  addGalleryPhoto,
  findPhoto,
  openEditor,
  openExistingListing,
  openNewListing,
  seedListing,
  waitForSavedListing,
} from '../support/listingEditor';
import { listUploadedFiles } from '../support/sandbox';
import { waitUntil } from '../support/waitUntil';

async function readAsyncStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('form', () => {
  test('shows only the fields of the chosen property type', async () => {
    await openNewListing();

    await pressControl('Parking');

    expect(screen.getByLabelText('Floor')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Rooms')).toBeNull();
  });

  test('shows the price per m² while the agent types', async () => {
    await openNewListing();

    await fillField('Area', '89.5');
    await fillField('Price', '680万');

    expect(await screen.findByText('¥6,800,000 · ¥75,978/m²')).toBeOnTheScreen();
  });

  test('raises the quality score while the agent types', async () => {
    await openExistingListing();

    await fillField('Description', '好'.repeat(100));

    expect(await screen.findByRole('button', { name: 'Listing quality: 39 of 100' })).toBeOnTheScreen();
  });

  test('shows every publishing error at once and scrolls to the first', async () => {
    await openNewListing();
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressControl('Publish');

    expect(await screen.findAllByRole('alert')).toHaveLength(4);
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
  });

  test('clears the floor error when the total floors are corrected', async () => {
    await openExistingListing();
    await fillField('Floor', '20');
    await pressControl('Save');
    await screen.findByText('The floor is above the total floors');

    await fillField('Total floors', '28');

    await waitFor(() => expect(screen.queryAllByRole('alert')).toHaveLength(0));
  });

  test('saves an incomplete draft and opens its detail', async () => {
    const { agentId } = await openNewListing();
    await fillField('Community', ' Garden Lane ');

    await pressControl('Save draft');

    expect(await waitForSavedListing(agentId)).toMatchObject({
      status: 'draft',
      community: 'Garden Lane',
      price: null,
    });
    expect(await screen.findByRole('button', { name: 'More' })).toBeOnTheScreen();
  });

  test.each(['published', 'paused'])('an offline edit keeps a %s listing in its status', async (status) => {
    const { agentId, setOnline } = await openExistingListing({ status });
    await setOnline(false);
    await fillField('Price', '9,000,000');

    await pressControl('Save');
    await screen.findByText('Saved on this phone for now');
    await setOnline(true);

    expect(await waitForSavedListing(agentId)).toMatchObject({ status, price: 9_000_000 });
  });

  test('explains a forbidden phrase and publishes it only after a confirmation', async () => {
    const { agentId, listing } = await openExistingListing({ status: 'draft' });
    await fillField('Title', '顶级江景');
    await screen.findByText('“顶级”: advertising law forbids superlatives.');

    await pressControl('Publish');
    await screen.findByText('Publish with forbidden phrases?');
    expect(await backend.readDocument(`listings/${listing.id}`)).toMatchObject({ status: 'draft' });
    await pressControl('Publish anyway');

    expect(await waitForSavedListing(agentId)).toMatchObject({ status: 'published', title: '顶级江景' });
  });

  test('points out a second listing for the same unit', async () => {
    const { agentId } = await seedListing({ building: '3', unitNumber: '1201' });
    await openEditor(agentId, '/listings/edit');

    await fillField('Community', 'riverside garden');
    await pressControl('District');
    await pressControl('Pudong');
    await fillField('Building', '3号楼');
    await fillField('Unit number', '1201室');

    expect(await screen.findByText(/^You already have a listing for this unit: Riverside Garden/)).toBeOnTheScreen();
  });

  test('opening the VR tour saves a new listing once, and later edits update it', async () => {
    const { agentId } = await openNewListing();
    await addGalleryPhoto();
    await findPhoto(1, 'Uploaded');
    await pressControl('Add a VR tour');
    await waitForSavedListing(agentId);
    await pressControl('Back');

    await addGalleryPhoto();
    await findPhoto(2, 'Uploaded');
    await pressControl('Save draft');

    await waitFor(async () => {
      expect((await backend.listRecords('listings', agentId)).map(({ photoUrls }) => photoUrls.length)).toEqual([2]);
    });
    expect(await listUploadedFiles(agentId)).toHaveLength(4);
  });

  test('removes a stored owner phone', async () => {
    const { listing } = await openExistingListing({ propertyOwnerPhoneMasked: '138****8000' });

    await pressControl('Owner’s phone');
    await pressControl('Save');

    await waitFor(async () =>
      expect(await backend.readDocument(`listings/${listing.id}`)).toMatchObject({ propertyOwnerPhoneMasked: null }),
    );
  });

  test('offers no form for a traded listing', async () => {
    const { id, agentId } = await seedListing({ status: 'traded' });

    await launchApp({ agentId, url: `/listings/edit?id=${id}` });

    expect(await screen.findByText('This listing can’t be edited')).toBeOnTheScreen();
  });
});

describe('autosave', () => {
  test('restores text and photos after the app was killed', async () => {
    const { restartApp, setOnline } = await openNewListing();
    await setOnline(false);
    await addGalleryPhoto();
    await findPhoto(1, 'Waiting for a connection');
    await fillField('Area', '89.');
    await screen.findByText('Autosaved');

    const restartedApp = await restartApp();
    await restartedApp.setOnline(true);

    expect(screen.getByLabelText('Area')).toHaveDisplayValue('89.');
    expect(await findPhoto(1, 'Uploaded')).toBeOnTheScreen();
  });

  test('restores a listing that was started from the rental tab as a rental', async () => {
    const { agentId } = await seedListing({ kind: 'rent' });
    const { device } = await launchApp({ agentId, url: '/listings' });
    await screen.findByRole('button', { name: 'Riverside Garden' });
    await pressControl('New listing');
    await fillField('Price', '5000');
    await screen.findByText('Autosaved');

    await openEditor(agentId, '/listings/edit', device);

    expect(screen.getByRole('tab', { name: 'For rent' })).toBeSelected();
  });

  test("restores the owner's phone without writing it to AsyncStorage", async () => {
    const { restartApp } = await openNewListing();
    await fillField('Owner’s phone', '13800138000');
    await screen.findByText('Autosaved');

    await restartApp();

    expect(screen.getByLabelText('Owner’s phone')).toHaveDisplayValue('13800138000');
    expect(JSON.stringify(jest.mocked(AsyncStorage.multiSet).mock.calls)).not.toContain('13800138000');
  });

  test('a restored edit keeps what another phone changed in the meantime', async () => {
    const { agentId, listing, restartApp } = await openExistingListing();
    await fillField('Title', 'River view');
    await screen.findByText('Autosaved');
    await backend.db.doc(`listings/${listing.id}`).update(addTimestamp({ price: 8_800_000 }));

    await restartApp();
    await pressControl('Save');

    expect(await waitForSavedListing(agentId)).toMatchObject({ title: 'River view', price: 8_800_000 });
  });

  test('a restored edit conflicts with a change to the same field on another phone', async () => {
    const { listing, restartApp } = await openExistingListing();
    await fillField('Price', '9000000');
    await backend.db.doc(`listings/${listing.id}`).update(addTimestamp({ price: 8_800_000 }));
    await waitUntil(async () => (await readAsyncStorage()).includes('8800000'));

    await restartApp();
    await pressControl('Save');

    await waitFor(async () => expect(await readAsyncStorage()).toContain('conflict'));
    expect(await backend.readDocument(`listings/${listing.id}`)).toMatchObject({ price: 8_800_000 });
  });

  test('discarding restored changes shows the saved listing again', async () => {
    const { restartApp } = await openExistingListing();
    await fillField('Community', 'Garden Lane');
    await screen.findByText('Autosaved');
    await restartApp();

    await pressControl('Discard');
    await screen.findByText('Discard your changes?');
    await pressControl('Discard');

    await waitFor(() => expect(screen.getByLabelText('Community')).toHaveDisplayValue('Riverside Garden'));
  });

  test('leaves nothing behind after a save', async () => {
    const { agentId, device } = await openNewListing();
    await fillField('Community', 'Garden Lane');
    await fillField('Owner’s phone', '13800138000');

    await pressControl('Save draft');
    await waitForSavedListing(agentId);

    await waitFor(() => expect(device.secrets.size).toBe(0));
    expect(await readAsyncStorage()).not.toContain('autosave/');
  });

  test('"Keep for later" leaves the screen and keeps the changes', async () => {
    const { restartApp } = await openNewListing();
    await fillField('Community', 'Garden Lane');

    await pressControl('Back');
    await pressControl('Keep for later');
    await waitUntil(() => !screen.queryByLabelText('Community'));
    await restartApp();

    expect(screen.getByLabelText('Community')).toHaveDisplayValue('Garden Lane');
  });

  test('"Discard" leaves the screen and removes the autosave and the uploads', async () => {
    const { agentId } = await openNewListing();
    await addGalleryPhoto();
    await findPhoto(1, 'Uploaded');

    await pressControl('Back');
    await pressControl('Discard');
    await waitUntil(() => !screen.queryByLabelText('Community'));

    await waitFor(async () => expect(await listUploadedFiles(agentId)).toEqual([]));
    expect(await readAsyncStorage()).not.toContain('autosave/');
  });
});
