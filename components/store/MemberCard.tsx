import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agent } from '@/domain/agents/agent';
import type { Totals } from '@/domain/stores/totals';
import { formatYuan } from '@/lib/format/money';

import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Divider, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MemberActionSheet } from './MemberActionSheet';
import { CountRows } from './StoreTotalsCard';

export function MemberCard({ member, totals }: { member: Agent; totals: Totals | undefined }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, name, photoUrl, role } = member;

  return (
    <Card testID={`member-${id}`}>
      <Row gap="md">
        <Avatar name={name} photoUrl={photoUrl} />
        <Column gap="xxs" fill>
          <Row gap="sm">
            <Text variant="bodyStrong" numberOfLines={1}>
              {name}
            </Text>
            {role === 'manager' && <Badge tone="brand" icon="crown" label={t('store.manager')} />}
          </Row>
          <Text variant="secondary" color="tertiary">
            {t('store.totals.commission')}{' '}
            <Text variant="secondaryStrong" color="brand">
              {totals ? formatYuan(totals.commission) : '–'}
            </Text>
          </Text>
        </Column>
        <IconButton icon="ellipsis" label={t('store.memberActions', { name })} onPress={() => setIsSheetOpen(true)} />
      </Row>
      <Divider />
      <CountRows totals={totals} />
      <MemberActionSheet member={member} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}
