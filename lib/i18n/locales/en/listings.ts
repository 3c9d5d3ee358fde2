export const listings = {
  errors: {
    listingTraded: 'This listing has been traded.',
    listingRemoved: 'This listing has been deleted.',
    listingNotPublished: 'Publish this listing first.',
  },
};
