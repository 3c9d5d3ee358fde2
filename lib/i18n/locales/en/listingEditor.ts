export const listingEditor = {
  errors: {
    tooFewPhotos: 'At least 3 photos',
    tooManyPhotos: 'At most 30 photos',
    areaRequired: 'Enter an area above 0',
    priceRequired: 'Enter a price above 0',
    floorZero: 'There is no floor 0. A basement is −1.',
    floorAboveTotal: 'The floor is above the total floors',
  },
};
