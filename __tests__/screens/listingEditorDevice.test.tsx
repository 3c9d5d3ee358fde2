import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { convertDeviceFix } from '@/domain/listings/location';
import { readDeviceLocation } from '@/lib/services/deviceLocation';

import { pressControl } from '../support/app';
import { buildPhotoUrls } from '../support/builders';
import { getDemoAsset } from '../support/demoMedia';
import {
  addGalleryPhoto,
  findPhoto,
  openExistingListing,
  openNewListing,
  waitForSavedListing,
} from '../support/listingEditor';
import { takePictureAsync, useCameraPermissions } from '../support/mocks/camera';
import { launchImageLibraryAsync, selectGalleryFiles } from '../support/mocks/imagePicker';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(),
}));

const DEVICE_FIX = { latitude: 31.2304, longitude: 121.4737 };

describe('photos', () => {
  const getGrantedPermissions = useCameraPermissions.getMockImplementation();
  afterEach(() => useCameraPermissions.mockImplementation(getGrantedPermissions));

  test('takes several shots in a row', async () => {
    await openNewListing();

    await pressControl('Camera');
    await pressControl('Take photo');
    await pressControl('Take photo');
    await pressControl('Done');

    expect(await findPhoto(2, 'Uploaded')).toBeOnTheScreen();
  });

  test("keeps the camera open on Android's back button during a shot", async () => {
    takePictureAsync.mockReturnValueOnce(new Promise(() => undefined));
    await openNewListing();
    await pressControl('Camera');
    await pressControl('Take photo');

    fireEvent(screen.getByTestId('camera'), 'requestClose');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('offers the gallery when the camera is denied', async () => {
    const denied = { granted: false, status: 'denied' };
    useCameraPermissions.mockImplementation(() => [denied, async () => denied, async () => denied]);
    await openNewListing();
    selectGalleryFiles('kitchen-1.jpg');

    await pressControl('Camera');
    await pressControl('Choose from gallery');

    expect(await findPhoto(1, 'Uploaded')).toBeOnTheScreen();
  });

  test('moves the thumbnail together with a new cover', async () => {
    const [first, second, third] = buildPhotoUrls(3);
    const { agentId } = await openExistingListing({ thumbnailUrls: [`${first}s`, `${second}s`, `${third}s`] });

    await pressControl('Photo 3');
    await pressControl('Set as cover');
    await pressControl('Save');

    expect(await waitForSavedListing(agentId)).toMatchObject({
      photoUrls: [third, first, second],
      thumbnailUrls: [`${third}s`, `${first}s`, `${second}s`],
    });
  });

  test('Undo restores a removed photo', async () => {
    await openExistingListing();
    await pressControl('Photo 2');
    await pressControl('Remove');
    await screen.findByText(/^2 of 30/);

    await pressControl('Undo');

    expect(await screen.findByText(/^3 of 30/)).toBeOnTheScreen();
  });

  test('stops at 30 photos', async () => {
    await openExistingListing({ photoUrls: buildPhotoUrls(29) });
    selectGalleryFiles('kitchen-1.jpg', 'kitchen-2.jpg');

    await pressControl('Gallery');

    expect(await screen.findByText('At most 30 photos')).toBeOnTheScreen();
    expect(screen.getByText(/^30 of 30/)).toBeOnTheScreen();
  });

  test('adds the other photos when one is unreadable', async () => {
    await openNewListing();
    launchImageLibraryAsync.mockResolvedValueOnce({
      assets: [{ uri: 'file:///missing.jpg' }, getDemoAsset('kitchen-1.jpg')],
    });

    await pressControl('Gallery');

    expect(await screen.findByText('This picture can’t be opened. Choose another one.')).toBeOnTheScreen();
    expect(await findPhoto(1, 'Uploaded')).toBeOnTheScreen();
  });

  test('marks a failed upload and uploads it on Retry', async () => {
    const { mediaStore } = await openNewListing();
    mediaStore.faults.failureCount = Infinity;
    await addGalleryPhoto();
    await findPhoto(1, 'Upload failed');
    mediaStore.faults.failureCount = 0;

    await pressControl('Retry');

    expect(await findPhoto(1, 'Uploaded')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('converts a device fix once, also when the pin is confirmed on the map', async () => {
    jest.mocked(getCurrentPositionAsync).mockResolvedValueOnce({ coords: { ...DEVICE_FIX, accuracy: 5 } });
    const { agentId } = await openExistingListing();

    await pressControl('My position');
    await screen.findByRole('button', { name: 'Remove pin' });
    await pressControl('Pick on map');
    await pressControl('Use this location');
    await pressControl('Save');

    expect((await waitForSavedListing(agentId)).location).toEqual(convertDeviceFix(DEVICE_FIX));
  });

  test('offers the map when location access is denied', async () => {
    jest.mocked(requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false });
    await openNewListing();

    await pressControl('My position');

    expect(await screen.findByText('Location access is off. You can still pick on the map.')).toBeOnTheScreen();
  });

  test('gives up on a fix after the timeout', async () => {
    jest.mocked(getCurrentPositionAsync).mockReturnValueOnce(new Promise(() => undefined));

    expect(await readDeviceLocation(1)).toBe('unavailable');
  });

  test('a late fix does not replace a pin from the map', async () => {
    let deliverFix;
    jest.mocked(getCurrentPositionAsync).mockReturnValueOnce(new Promise((resolve) => (deliverFix = resolve)));
    const { agentId } = await openExistingListing();
    await pressControl('My position');
    await pressControl('Pick on map');
    await pressControl('Use this location');

    await act(async () => deliverFix({ coords: DEVICE_FIX }));
    await pressControl('Save');

    expect((await waitForSavedListing(agentId)).location).toEqual({ latitude: 31.23, longitude: 121.47 });
  });
});
