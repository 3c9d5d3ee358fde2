import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CLIENT_STAGES, type Client, type ClientStage } from '@/domain/clients/client';
import { useStartCall } from '@/hooks/useCalls';
import { useIsOnline } from '@/hooks/useConnection';
import { useIsOwner } from '@/hooks/useScope';
import { joinFacts } from '@/lib/format/text';

import { DraftBadge } from '../sync/DraftBadge';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { StageStepper } from '../ui/Progress';
import { Text } from '../ui/Text';
import { showErrorToast } from '../ui/Toast';
import { useUndoableClientUpdate } from './useUndoableClientUpdate';

const STEPPER_STAGES: ClientStage[] = CLIENT_STAGES.filter((stage) => stage !== 'lost');
const ACTION_BUTTON = { variant: 'tinted', size: 'small', fill: true } as const;

function ClientStageControl({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner(client);
  const updateClient = useUndoableClientUpdate(client);

  function changeStage(stage: ClientStage): void {
    if (stage === client.stage) return;
    const message = t('clients.stageChanged', { stage: t(`clients.stages.${stage}`) });
    updateClient({ stage, lostReason: '' }, message).catch(showErrorToast);
  }

  if (client.stage === 'lost') {
    const reopenAction = {
      label: t('clients.reopen'),
      onPress: () => changeStage(client.lastContactAt ? 'contacted' : 'new'),
    };
    return (
      <Notice
        tone="neutral"
        icon="userX"
        message={joinFacts([t('clients.stages.lost'), client.lostReason])}
        action={isOwner ? reopenAction : undefined}
      />
    );
  }
  return (
    <StageStepper
      stages={STEPPER_STAGES.map((value) => ({ value, label: t(`clients.stages.${value}`) }))}
      value={client.stage}
      onChange={isOwner ? changeStage : undefined}
    />
  );
}

function ClientButtons({ client: { id, phoneMasked, portalUserRef } }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const startCall = useStartCall();

  return (
    <Row gap="sm" wrap>
      {Boolean(phoneMasked) && (
        <Button
          {...ACTION_BUTTON}
          icon="phone"
          label={t('clients.call')}
          disabled={!isOnline}
          onPress={() => startCall({ collection: 'clients', recordId: id })}
        />
      )}
      {Boolean(portalUserRef) && (
        <Button
          {...ACTION_BUTTON}
          icon="messageCircle"
          label={t('clients.chat')}
          onPress={() => router.push(`/chats/open?clientId=${id}`)}
        />
      )}
      <Button
        {...ACTION_BUTTON}
        icon="calendarPlus"
        label={t('clients.bookViewing')}
        onPress={() => router.push(`/agenda/viewing?clientId=${id}`)}
      />
    </Row>
  );
}

export function ClientHeaderCard({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner(client);

  return (
    <Card gap="lg">
      <Row gap="md">
        <Avatar name={client.name} size={52} />
        <Column gap="xxs" fill>
          <Text variant="price" role="heading" numberOfLines={2}>
            {client.name}
          </Text>
          <Text variant="secondary" color="secondary">
            {joinFacts([client.phoneMasked ?? t('clients.noPhone'), t(`clients.sources.${client.source}`)])}
          </Text>
        </Column>
        <DraftBadge collection="clients" recordId={client.id} />
      </Row>
      <ClientStageControl client={client} />
      {isOwner && <ClientButtons client={client} />}
    </Card>
  );
}
