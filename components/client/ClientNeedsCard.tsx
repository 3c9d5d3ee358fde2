import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/constants/tokens';
import type { Client } from '@/domain/clients/client';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useIsOwner } from '@/hooks/useScope';
import { formatAreaRange, formatDistricts, formatNeeds } from '@/lib/format/client';
import { formatDayAndTime } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { NextFollowUpField } from './NextFollowUpField';

function NextFollowUpForm({ client, onSaved }: { client: Client; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const { writer } = useAccount();
  const [nextFollowUpAt, setNextFollowUpAt] = useState(client.nextFollowUpAt);

  return (
    <>
      <NextFollowUpField valueMs={nextFollowUpAt} onChange={setNextFollowUpAt} />
      <Button
        label={t('common.save')}
        onPress={() => writer.updateRecord('clients', client, { nextFollowUpAt }).then(onSaved)}
      />
    </>
  );
}

export function ClientNeedsCard({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const isOwner = useIsOwner(client);
  const [isScheduling, setIsScheduling] = useState(false);
  const { nextFollowUpAt } = client;

  return (
    <>
      <RowGroup>
        <ListRow
          icon="target"
          title={formatNeeds({ ...client, districts: [] }, language)}
          subtitle={joinFacts([formatDistricts(client.districts, language), formatAreaRange(client, language)])}
          onPress={isOwner ? () => router.push(`/clients/edit?id=${client.id}`) : undefined}
        />
        <ListRow
          icon="calendarClock"
          title={t('clients.fields.nextFollowUpAt')}
          titleColor={nextFollowUpAt && nextFollowUpAt < nowMs ? 'error' : undefined}
          value={nextFollowUpAt ? formatDayAndTime(nextFollowUpAt, nowMs, language) : t('clients.nextFollowUp.notSet')}
          onPress={isOwner ? () => setIsScheduling(true) : undefined}
        />
        {client.notes !== '' && (
          <Row gap="md" align="flex-start" style={{ paddingVertical: spacing.md }}>
            <Icon name="fileText" color="secondary" />
            <Text color="secondary" selectable>
              {client.notes}
            </Text>
          </Row>
        )}
      </RowGroup>
      <Sheet isOpen={isScheduling} onClose={() => setIsScheduling(false)} title={client.name}>
        <NextFollowUpForm client={client} onSaved={() => setIsScheduling(false)} />
      </Sheet>
    </>
  );
}
