import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isOverdue, type AgendaItem } from '@/domain/agenda/agenda';
import type { Client } from '@/domain/clients/client';
import { countDaysBetween, getShanghaiDay } from '@/domain/time';
import { getAgendaItemUrl } from '@/hooks/useAgenda';
import { useListingNames } from '@/hooks/useListingsByIds';
import { useColleagueName, useIsOwner } from '@/hooks/useScope';
import { formatAgendaTitle } from '@/lib/format/client';
import { formatDate, formatRelativeDay } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';
import { toAppHref } from '@/lib/navigation';

import { useUndoableClientUpdate } from '../client/useUndoableClientUpdate';
import { IconButton } from '../ui/Button';
import { IconTile, ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const TILES = {
  viewing: { icon: 'footprints', tone: 'success' },
  followUp: { icon: 'phone', tone: 'brand' },
  deal: { icon: 'handshake', tone: 'info' },
} as const;

interface AgendaRowProps {
  item: AgendaItem;
  nowMs: number;
  /** Set it where a section header already names the day. */
  hidesDay?: boolean;
}

function getListingIds(item: AgendaItem): string[] {
  if (item.kind === 'viewing') return item.viewing.listingIds;
  return item.kind === 'deal' ? [item.deal.listingId] : [];
}

function getWarning(t: TFunction, item: AgendaItem, nowMs: number): string | null {
  if (!isOverdue(item, nowMs)) return item.kind === 'viewing' && item.hasOverlap ? t('agenda.overlaps') : null;
  if (item.kind === 'viewing') return t('agenda.needsFeedback');
  return t('agenda.daysOverdue', { count: countDaysBetween(getShanghaiDay(item.at), getShanghaiDay(nowMs)) });
}

function CompleteFollowUpButton({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const updateClient = useUndoableClientUpdate(client);
  return (
    <IconButton
      icon="check"
      size={36}
      label={t('agenda.completeFollowUp', { name: client.name })}
      onPress={() => updateClient({ nextFollowUpAt: null }, t('agenda.followUpDone'))}
    />
  );
}

export function AgendaRow({ item, nowMs, hidesDay = false }: AgendaRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOwner = useIsOwner(item);
  const colleagueName = useColleagueName(item);
  const listingNames = useListingNames(item, getListingIds(item));
  const isUpcoming = !isOverdue(item, nowMs);
  const isOnLaterDay = getShanghaiDay(item.at) > getShanghaiDay(nowMs);
  const title = formatAgendaTitle(item, language);
  const warning = getWarning(t, item, nowMs);
  const details = joinFacts([
    isOnLaterDay && !hidesDay && formatRelativeDay(item.at, nowMs, language),
    item.kind === 'followUp' ? t(`clients.stages.${item.client.stage}`) : listingNames,
    colleagueName,
  ]);

  return (
    <ListRow
      leading={<IconTile {...TILES[item.kind]} />}
      title={isUpcoming && item.kind !== 'deal' ? `${formatDate(item.at, 'time', language)} ${title}` : title}
      subtitle={
        warning ? (
          <>
            <Text variant="secondary" color={isUpcoming ? 'warning' : 'error'}>
              {warning}
            </Text>
            {details && ` · ${details}`}
          </>
        ) : (
          details
        )
      }
      control={item.kind === 'followUp' && isOwner && <CompleteFollowUpButton key={item.id} client={item.client} />}
      onPress={() => router.push(toAppHref(getAgendaItemUrl(item)))}
    />
  );
}
