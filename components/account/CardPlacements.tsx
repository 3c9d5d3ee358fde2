import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PublicProfile } from '@/domain/agents/card';
import type { Listing } from '@/domain/listings/listing';
import { getRegionName } from '@/domain/regions';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { ListingSummaryRow } from '../listing/ListingSummaryRow';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { GradientCard, RowGroup } from '../ui/Card';
import { Column, Divider, Row } from '../ui/Layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

/** Pictures the portal's contact buttons. They are not controls here. */
function ContactBadges({ card, tone }: { card: PublicProfile; tone: 'brand' | 'glass' }): ReactNode {
  const { t } = useTranslation();
  if (!card.contactVisible) return null;
  return (
    <Row gap="xs">
      <Badge icon="phone" label={t('account.card.call')} tone={tone} />
      <Badge icon="messageCircle" label={t('account.card.chat')} tone={tone} />
    </Row>
  );
}

function AgentPagePlacement({ card }: { card: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <GradientCard>
      <Row gap="md">
        <Avatar name={card.name} photoUrl={card.photoUrl} size={64} isOnFill />
        <Column gap="xxs" fill>
          <Text variant="title" color="onFill">
            {card.name}
          </Text>
          <Text variant="secondary" color="onFill">
            {joinFacts([card.storeName ?? t('account.card.independent'), getRegionName(card.city, language)])}
          </Text>
        </Column>
      </Row>
      <Row gap="xs" wrap>
        {card.districts.map((district) => (
          <Badge key={district} icon="mapPin" label={getRegionName(district, language)} tone="glass" />
        ))}
      </Row>
      {card.introduction !== '' && <Text color="onFill">{card.introduction}</Text>}
      <Divider isOnFill />
      <Row gap="sm" justify="space-between">
        <Text variant="caption" color="onFill">
          {card.licenseNumber
            ? t('account.card.license', { licenseNumber: card.licenseNumber })
            : t('account.card.noLicense')}
        </Text>
        <ContactBadges card={card} tone="glass" />
      </Row>
    </GradientCard>
  );
}

/** The card as the portal shows it on the agent's page, on a listing's page and in search results. */
export function CardPlacements({ card, listing }: { card: PublicProfile; listing: Listing | undefined }): ReactNode {
  const { t } = useTranslation();
  const { name, photoUrl } = card;
  const storeName = card.storeName ?? t('account.card.independent');
  const contactBadges = <ContactBadges card={card} tone="brand" />;

  return (
    <>
      <SectionHeader title={t('account.card.agentPage')} />
      <AgentPagePlacement card={card} />
      <SectionHeader title={t('account.card.listingPage')} />
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} photoUrl={photoUrl} />}
          title={name}
          subtitle={[storeName, card.licenseNumber].join('\n').trim()}
          trailing={contactBadges}
        />
      </RowGroup>
      <SectionHeader title={t('account.card.searchResult')} />
      <RowGroup>
        {listing ? (
          <ListingSummaryRow listing={listing} />
        ) : (
          <ListRow leading={<IconTile icon="building2" tone="neutral" />} title={t('account.card.yourListing')} />
        )}
        <ListRow leading={<Avatar name={name} photoUrl={photoUrl} size={28} />} title={name} trailing={contactBadges} />
      </RowGroup>
    </>
  );
}
