import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listOverlappingViewings, type Viewing, type ViewingFormValues } from '@/domain/agenda/viewing';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { formatDate } from '@/lib/format/dates';
import { useLanguage } from '@/lib/i18n';

import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { AppointmentTimeFields } from './AppointmentTimeFields';

interface ViewingTimeCardProps {
  control: Control<ViewingFormValues>;
  viewing: Viewing | undefined;
}

function OverlapNotice({ viewing }: { viewing: Viewing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const client = useRecord('clients', viewing.clientId).data;
  if (!client) return null;

  const message = t('agenda.viewing.overlap', {
    name: client.name,
    time: formatDate(viewing.startAt, 'time', language),
  });
  return <Notice tone="warning" icon="triangleAlert" message={message} />;
}

export function ViewingTimeCard({ control, viewing }: ViewingTimeCardProps): ReactNode {
  const { t } = useTranslation();
  const { agentId } = useAccount();
  const nowMs = useNow();
  const viewings = useRecords('viewings').data;
  const { value: startAt, onChange } = useController({ control, name: 'startAt' }).field;
  const listingIds = useWatch({ control, name: 'listingIds' });
  const slot = { id: viewing?.id ?? '', agentId, startAt, listingIds };
  const overlappingViewings = viewing?.status === 'done' ? [] : listOverlappingViewings(slot, viewings);

  return (
    <Card>
      <AppointmentTimeFields valueMs={startAt} onChange={onChange} />
      {!viewing && startAt < nowMs && <Notice tone="neutral" icon="history" message={t('agenda.viewing.inPast')} />}
      {overlappingViewings.map((otherViewing) => (
        <OverlapNotice key={otherViewing.id} viewing={otherViewing} />
      ))}
    </Card>
  );
}
