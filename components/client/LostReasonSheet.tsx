import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import { lostReasonSchema } from '@/domain/clients/forms';

import type { SheetProps } from '../ui/Sheet';
import { TextEntrySheet } from '../ui/TextEntrySheet';
import { useUndoableClientUpdate } from './useUndoableClientUpdate';

const COMMON_REASONS = ['boughtElsewhere', 'budget', 'postponed', 'notEligible', 'noResponse'] as const;

export function LostReasonSheet({ client, ...sheet }: { client: Client } & Omit<SheetProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const updateClient = useUndoableClientUpdate(client);
  return (
    <TextEntrySheet
      {...sheet}
      title={t('clients.markLost')}
      label={t('clients.fields.lostReason')}
      textSchema={lostReasonSchema}
      suggestions={COMMON_REASONS.map((reason): string => t(`clients.lostReasons.${reason}`))}
      submitLabel={t('common.save')}
      onSubmit={(lostReason) =>
        updateClient({ stage: 'lost', lostReason, nextFollowUpAt: null }, t('clients.markedLost'))
      }
    />
  );
}
