import gcoord from 'gcoord';

import type { ListingContent } from './listing';

type Location = NonNullable<ListingContent['location']>;
type LocatedListing = Pick<ListingContent, 'city' | 'district' | 'community' | 'location'>;
type Center = [latitude: number, longitude: number];

const BEIJING_CENTER: Center = [39.9, 116.41];

/** Approximate centres by region code prefix: each province's capital, and the largest other cities. */
// prettier-ignore
const CENTERS_BY_PREFIX: Record<string, Center> = {
  11: BEIJING_CENTER, 12: [39.08, 117.2], 13: [38.04, 114.51], 14: [37.87, 112.55], 15: [40.84, 111.75],
  21: [41.8, 123.43], 22: [43.82, 125.32], 23: [45.8, 126.53], 31: [31.23, 121.47], 32: [32.06, 118.8],
  33: [30.27, 120.16], 34: [31.82, 117.23], 35: [26.07, 119.3], 36: [28.68, 115.86], 37: [36.65, 117.12],
  41: [34.75, 113.63], 42: [30.59, 114.31], 43: [28.23, 112.94], 44: [23.13, 113.26], 45: [22.82, 108.37],
  46: [20.04, 110.2], 50: [29.56, 106.55], 51: [30.66, 104.07], 52: [26.65, 106.63], 53: [25.04, 102.71],
  54: [29.65, 91.12], 61: [34.26, 108.94], 62: [36.06, 103.83], 63: [36.62, 101.78], 64: [38.49, 106.23],
  65: [43.83, 87.62], 71: [25.03, 121.57], 81: [22.32, 114.17], 82: [22.2, 113.54], 2102: [38.91, 121.61],
  3205: [31.3, 120.59], 3302: [29.87, 121.55], 3502: [24.48, 118.09], 3702: [36.07, 120.38], 4403: [22.54, 114.06],
};

/** Converts a WGS-84 device fix to GCJ-02. A pin from the map is GCJ-02 already and must not be converted. */
export function convertDeviceFix(fix: Location): Location {
  const [longitude, latitude] = gcoord.transform([fix.longitude, fix.latitude], gcoord.WGS84, gcoord.GCJ02);
  return { latitude, longitude };
}

/** Returns where the map opens: at the pin, else at the agent's most closely related listing, else at a city centre. */
export function getInitialPin(listing: LocatedListing, otherListings: LocatedListing[]): Location {
  const { city, district, community } = listing;
  const inCity = otherListings.filter((other) => other.location && other.city === city);
  const inDistrict = inCity.filter((other) => other.district === district);
  const closestListing = inDistrict.find((other) => other.community === community) ?? inDistrict[0] ?? inCity[0];
  const [latitude, longitude] =
    CENTERS_BY_PREFIX[city.slice(0, 4)] ?? CENTERS_BY_PREFIX[city.slice(0, 2)] ?? BEIJING_CENTER;
  return listing.location ?? closestListing?.location ?? { latitude, longitude };
}
