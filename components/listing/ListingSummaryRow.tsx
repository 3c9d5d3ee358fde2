import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCoverUrl, type Listing } from '@/domain/listings/listing';
import { formatListingName, formatListingPrice, formatListingSize } from '@/lib/format/listing';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Photo } from '../ui/Photo';

const THUMBNAIL_SIZE = { width: 56, height: 44 };

/**
 * A listing as one compact row: thumbnail, name, size, price, and its status unless it is published. Any `ListRow`
 * property overrides its default.
 */
export function ListingSummaryRow({ listing, ...row }: { listing: Listing } & Partial<ListRowProps>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const statusText = listing.status !== 'published' && t(`property.statuses.${listing.status}`);
  return (
    <ListRow
      leading={<Photo uri={getCoverUrl(listing)} style={THUMBNAIL_SIZE} />}
      title={formatListingName(listing, language)}
      subtitle={joinFacts([statusText, formatListingSize(listing, language), formatListingPrice(listing, language)])}
      {...row}
    />
  );
}
