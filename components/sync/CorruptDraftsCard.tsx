import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { IconTile } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function CorruptDraftsCard({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { queue } = useAccount();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="triangleAlert" tone="error" />
        <Text variant="bodyStrong">{t('sync.corrupt.title', { count })}</Text>
      </Row>
      <Text color="secondary">{t('sync.corrupt.message')}</Text>
      <Button
        size="small"
        variant="secondary"
        label={t('sync.corrupt.dismiss')}
        onPress={() => queue.discardCorruptDrafts()}
      />
    </Card>
  );
}
