import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/tokens';
import type { ListingStatus } from '@/domain/listings/listing';

import { Badge } from '../ui/Badge';

const TONES: Record<ListingStatus, Tone> = {
  draft: 'neutral',
  published: 'success',
  paused: 'warning',
  traded: 'info',
  removed: 'error',
};

export function ListingStatusBadge({ status }: { status: ListingStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`property.statuses.${status}`)} tone={TONES[status]} />;
}
