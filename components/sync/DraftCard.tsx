import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionName } from '@/domain/collections';
import type { FieldValues } from '@/domain/record';
import { listPrimaryFields } from '@/domain/sync/conflicts';
import { isDeletion } from '@/domain/sync/corrections';
import type { PendingMutation } from '@/domain/sync/mutation';
import { useIsOnline } from '@/hooks/useConnection';
import { useIsUploading, type Draft } from '@/hooks/useDrafts';
import { useNow } from '@/hooks/useNow';
import { formatTimeAgo } from '@/lib/format/dates';
import { formatDraftValue, formatFieldLabel, formatRecordType } from '@/lib/format/drafts';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';
import { translateErrorCode } from '@/lib/i18n/errorMessages';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { IconTile } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ConflictChoices } from './ConflictChoices';
import { DraftActions } from './DraftActions';
import { useDraftRecord } from './useDraftRecord';

/** A creation sets every field, and the record's own screen shows them all. */
const MAX_CREATED_FIELD_COUNT = 3;
const ICONS: Partial<Record<CollectionName, IconName>> = {
  agents: 'idCard',
  alerts: 'bell',
  chats: 'messageCircle',
  clients: 'user',
  deals: 'handshake',
  followUps: 'stickyNote',
  leads: 'zap',
  listings: 'building2',
  liveSessions: 'radio',
  messages: 'messageCircle',
  viewings: 'footprints',
  vrTours: 'rotate3d',
};

function QueuedBadge({ mutation, isBlocked }: Omit<Draft, 'id'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isUploading = useIsUploading(mutation);
  if (isBlocked || !isOnline) return <Badge tone="warning" icon="clock" label={t('sync.states.queued')} />;
  return (
    <Badge tone="brand" icon="cloudUpload" label={t(isUploading ? 'sync.states.uploading' : 'sync.states.sending')} />
  );
}

/** A failed draft shows its whole text, so that the agent can copy it before discarding it. */
function ChangedValues({ mutation, record }: { mutation: PendingMutation; record: FieldValues }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { collection, operation, changes, failure } = mutation;
  const conflictingFields = listPrimaryFields(failure?.serverValues ?? {});
  const entries = listPrimaryFields(changes)
    .filter((field) => !conflictingFields.includes(field))
    .map((field) => ({
      field,
      label: formatFieldLabel(collection, field, language),
      value: formatDraftValue(collection, record, field, language),
    }))
    .filter(({ label, value }) => label !== null && (value !== null || operation !== 'create'));

  return entries
    .slice(0, operation === 'create' ? MAX_CREATED_FIELD_COUNT : undefined)
    .map(({ field, label, value }) => (
      <Row key={field} gap="md" align="flex-start">
        <Text variant="secondary" color="tertiary" style={{ width: 92 }}>
          {label}
        </Text>
        <Column fill>
          <Text variant="secondary" selectable={failure !== null} numberOfLines={failure ? undefined : 2}>
            {value ?? t('sync.emptyValue')}
          </Text>
        </Column>
      </Row>
    ));
}

export function DraftCard({ mutation, isBlocked }: Omit<Draft, 'id'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const { record, name } = useDraftRecord(mutation);
  const { mutationId, collection, createdAt, failure } = mutation;
  const recordType = formatRecordType(collection, language);
  const operation = isDeletion(mutation) ? 'delete' : mutation.operation;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={ICONS[collection] ?? 'fileText'} tone={failure ? 'error' : 'brand'} />
        <Column gap="xxs" fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name || recordType}
          </Text>
          <Text variant="caption" color="tertiary">
            {joinFacts([
              name && recordType,
              t(`sync.operations.${operation}`),
              formatTimeAgo(createdAt, nowMs, language),
            ])}
          </Text>
        </Column>
        {!failure && <QueuedBadge mutation={mutation} isBlocked={isBlocked} />}
      </Row>
      {failure && (
        <Notice tone="error" icon="circleAlert" message={translateErrorCode(t, failure.code, failure.parameters)} />
      )}
      {isBlocked && <Notice tone="neutral" message={t('sync.blocked')} />}
      {operation !== 'delete' && <ChangedValues mutation={mutation} record={record} />}
      {/* The keys reset the controls when the list recycles this card for another draft. */}
      {failure?.serverValues ? (
        <ConflictChoices key={mutationId} mutation={mutation} record={record} serverValues={failure.serverValues} />
      ) : (
        <DraftActions key={mutationId} mutation={mutation} />
      )}
    </Card>
  );
}
