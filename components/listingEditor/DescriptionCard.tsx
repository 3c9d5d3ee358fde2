import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listAdvertisingIssues } from '@/domain/listings/advertising';
import { FULL_SCORE_DESCRIPTION_LENGTH, getDescriptionLength, MAX_QUALITY_POINTS } from '@/domain/listings/quality';
import { maskPhonesInText } from '@/domain/phonesInText';

import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { ListingTextField, type SectionProps } from './fields';

export function DescriptionCard({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const [title, description] = useWatch({ control: form.control, name: ['title', 'description'] });
  const length = getDescriptionLength(description);
  const missingCount = FULL_SCORE_DESCRIPTION_LENGTH - length;
  const lengthHint =
    missingCount > 0
      ? t('listingEditor.charactersMissing', { count: missingCount, points: MAX_QUALITY_POINTS.description })
      : t('listingEditor.characterCount', { length });
  const hasPhone = maskPhonesInText(`${title}\n${description}`).phones.length > 0;

  return (
    <Card>
      <SectionHeader title={t('listingEditor.sections.description')} />
      <ListingTextField form={form} name="title" placeholder={t('listingEditor.placeholders.title')} />
      <ListingTextField
        multiline
        form={form}
        name="description"
        placeholder={t('listingEditor.placeholders.description')}
        hint={lengthHint}
      />
      {listAdvertisingIssues({ title, description }).map(({ rule, phrases }) => (
        <Notice
          key={rule}
          tone="warning"
          icon="triangleAlert"
          message={t(`listingEditor.advertising.rules.${rule}`, {
            phrases: phrases.join(t('listingEditor.listSeparator')),
          })}
        />
      ))}
      {hasPhone && <Notice tone="warning" icon="phone" message={t('listingEditor.phoneInText')} />}
    </Card>
  );
}
