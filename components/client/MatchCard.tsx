import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/constants/tokens';
import type { Client } from '@/domain/clients/client';
import type { MatchReason } from '@/domain/clients/matching';
import type { Listing } from '@/domain/listings/listing';
import { useIsOwner } from '@/hooks/useScope';

import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Layout';

interface MatchCardProps {
  client: Client;
  listing: Listing;
  reasons: MatchReason[];
  fitsSincePriceCut?: boolean;
  /** The row of the matched client or listing. */
  children: ReactNode;
}

export function MatchCard({ client, listing, reasons, fitsSincePriceCut, children }: MatchCardProps): ReactNode {
  const { t } = useTranslation();
  const canBook = useIsOwner(listing);

  return (
    <RowGroup>
      {children}
      <Row gap="sm" style={{ paddingVertical: spacing.sm }}>
        <Row gap="xs" wrap fill>
          {fitsSincePriceCut && <Badge tone="accent" icon="trendingDown" label={t('clients.fitsSincePriceCut')} />}
          {reasons.map((reason) => (
            <Badge
              key={reason}
              tone={reason === 'overBudget' ? 'warning' : 'success'}
              label={t(`clients.reasons.${reason}`)}
            />
          ))}
        </Row>
        {canBook && (
          <IconButton
            icon="calendarPlus"
            shape="square"
            variant="tinted"
            label={t('agenda.viewing.book')}
            onPress={() => router.push(`/agenda/viewing?clientId=${client.id}&listingId=${listing.id}`)}
          />
        )}
      </Row>
    </RowGroup>
  );
}
