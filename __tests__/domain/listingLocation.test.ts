import { convertDeviceFix, getInitialPin } from '@/domain/listings/location';

import { buildListing } from '../support/builders';

test('shifts a fix in Shanghai to GCJ-02', () => {
  expect(convertDeviceFix({ latitude: 31.2304, longitude: 121.4737 })).toEqual({
    latitude: expect.closeTo(31.2285, 3),
    longitude: expect.closeTo(121.4782, 3),
  });
});

test('leaves a fix outside China unchanged', () => {
  expect(convertDeviceFix({ latitude: 51.5, longitude: -0.12 })).toEqual({ latitude: 51.5, longitude: -0.12 });
});

test('opens the map at another listing of the same community', () => {
  const location = { latitude: 31.21, longitude: 121.51 };
  const otherListings = [
    buildListing({ community: 'Park Mansion', location: { latitude: 31, longitude: 121 } }),
    buildListing({ location }),
  ];

  expect(getInitialPin(buildListing(), otherListings)).toEqual(location);
});

test('opens the map at the city centre when no listing has a location', () => {
  expect(getInitialPin(buildListing({ city: '440300' }), [])).toEqual({ latitude: 22.54, longitude: 114.06 });
});
