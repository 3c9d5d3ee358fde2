import { LANGUAGES } from '../language';
import { getRegionName } from '../regions';
import { createSearch } from '../text';
import type { Listing } from './listing';

export const searchListings = createSearch<Listing>(({ community, address, title, district }) => [
  community,
  address,
  title,
  ...LANGUAGES.map((language) => district && getRegionName(district, language)),
]);
