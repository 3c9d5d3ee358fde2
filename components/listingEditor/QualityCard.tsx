import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/constants/tokens';
import type { Listing } from '@/domain/listings/listing';
import { readListingContent } from '@/domain/listings/listingForm';
import { getQualityScore, listIncompleteFields, listQualityGains, type QualityPart } from '@/domain/listings/quality';
import { useListingFormValues } from '@/hooks/useListingEditor';

import { QualityRing } from '../listing/QualityRing';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ActionSheet } from '../ui/OptionSheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { SectionProps } from './fields';
import type { SectionName } from './useSectionScroll';

const MAX_BADGE_COUNT = 3;
const PARTS: Record<QualityPart, { icon: IconName; section: SectionName }> = {
  photos: { icon: 'images', section: 'photos' },
  video: { icon: 'video', section: 'media' },
  vr: { icon: 'rotate3d', section: 'media' },
  description: { icon: 'fileText', section: 'description' },
  fields: { icon: 'listChecks', section: 'property' },
};

interface QualityCardProps extends SectionProps, Pick<Listing, 'vrTourId'> {
  onOpenSection: (section: SectionName) => void;
}

export function QualityCard({ form, vrTourId, onOpenSection }: QualityCardProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const listing = { ...readListingContent(useListingFormValues(form)), vrTourId };
  const score = getQualityScore(listing);
  const gains = listQualityGains(listing).map(({ part, points }) => ({
    part,
    label: t(`listingEditor.quality.gains.${part}`, { points }),
  }));
  const fields = listIncompleteFields(listing)
    .map((field) => t(`property.fields.${field}`))
    .join(t('listingEditor.listSeparator'));
  const isComplete = gains.length === 0;

  return (
    <>
      <Touchable label={t('listingEditor.quality.label', { score })} onPress={() => setIsOpen(!isComplete)}>
        <Card style={{ paddingVertical: spacing.md }}>
          <Row gap="md">
            <QualityRing score={score} />
            <Column gap="xs" fill>
              <Row justify="space-between">
                <Text variant="bodyStrong">{t('listingEditor.quality.title')}</Text>
                {!isComplete && <Icon name="chevronRight" size={16} color="tertiary" />}
              </Row>
              <Row gap="xs" wrap>
                {isComplete && <Badge tone="success" icon="check" label={t('listingEditor.quality.complete')} />}
                {gains.slice(0, MAX_BADGE_COUNT).map(({ part, label }) => (
                  <Badge key={part} tone="brand" label={label} />
                ))}
              </Row>
            </Column>
          </Row>
        </Card>
      </Touchable>
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('listingEditor.quality.raise')}
        actions={gains.map(({ part, label }) => ({
          label,
          icon: PARTS[part].icon,
          description: t(`listingEditor.quality.hints.${part}`, { fields }),
          onPress: () => onOpenSection(PARTS[part].section),
        }))}
      />
    </>
  );
}
