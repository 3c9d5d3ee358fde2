import type { Translation } from '../../translation';
import type { listings as english } from '../en/listings';

export const listings: Translation<typeof english> = {
  errors: {
    listingTraded: '这套房源已成交。',
    listingRemoved: '这套房源已删除。',
    listingNotPublished: '请先发布这套房源。',
  },
};
