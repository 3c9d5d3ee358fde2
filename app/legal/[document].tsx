import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';

export default function LegalScreen(): ReactNode {
  const { t } = useTranslation();
  const document = useLocalSearchParams().document === 'terms' ? 'terms' : 'privacy';
  const sections = Object.values(t(`legal.${document}.sections`, { returnObjects: true }));

  return (
    <Screen title={t(`legal.${document}.title`)}>
      <ScrollBody>
        <Text variant="secondary" color="tertiary">
          {t('legal.effectiveDate')}
        </Text>
        {sections.map(({ title, body }) => (
          <Card key={title} gap="sm">
            <SectionHeader title={title} />
            <Text color="secondary" selectable>
              {body}
            </Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
