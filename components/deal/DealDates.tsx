import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Deal, DealDateKind } from '@/domain/deals/deal';
import {
  getSuggestedDay,
  LEASE_REMINDER_DAYS,
  listDateKinds,
  listOpenDealDates,
  setDealDate,
} from '@/domain/deals/dealDates';
import { getDayStartMs, getShanghaiDay, type Day } from '@/domain/time';
import { useDealWriter } from '@/hooks/useDeals';
import { useToday } from '@/hooks/useNow';
import { formatDealDay } from '@/lib/format/deal';
import { useLanguage } from '@/lib/i18n';
import { useServices } from '@/lib/services/context';

import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ActionSheet } from '../ui/OptionSheet';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { showErrorToast } from '../ui/Toast';
import { DueBadge } from './DueBadge';

interface DealDatesProps {
  deal: Deal;
  isEditable: boolean;
}

interface DateRowProps extends DealDatesProps {
  kind: DealDateKind;
  today: Day;
}

function DateValue({ deal, kind, today, isEditable }: DateRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const day = deal.dates[kind];
  const openDate = listOpenDealDates(deal, today).find((date) => date.kind === kind);

  if (!day && isEditable)
    return (
      <Text variant="secondaryStrong" color="brand">
        {t('deals.setDate')}
      </Text>
    );
  return (
    <Row gap="sm">
      {openDate && <DueBadge date={openDate} today={today} />}
      <Text variant={openDate ? 'secondaryStrong' : 'secondary'} color={openDate ? 'secondary' : 'tertiary'}>
        {day ? formatDealDay(day, today, language) : t('deals.notSet')}
      </Text>
    </Row>
  );
}

function DateRow(props: DateRowProps): ReactNode {
  const { deal, kind, today, isEditable } = props;
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { updateDeal } = useDealWriter(deal);
  const [overlay, setOverlay] = useState<'menu' | 'picker' | null>(null);
  const title = t(`deals.dates.${kind}`);

  async function saveDate(day: Day | null): Promise<void> {
    setOverlay(null);
    await updateDeal({ dates: setDealDate(deal.dates, kind, day) });
  }

  return (
    <>
      <ListRow
        title={title}
        trailing={<DateValue {...props} />}
        onPress={isEditable ? () => setOverlay(deal.dates[kind] ? 'menu' : 'picker') : undefined}
      />
      <ActionSheet
        isOpen={overlay === 'menu'}
        onClose={() => setOverlay(null)}
        title={title}
        actions={[
          { icon: 'calendarDays', label: t('deals.changeDate'), onPress: () => setOverlay('picker') },
          { icon: 'trash2', label: t('deals.clearDate'), isDestructive: true, onPress: () => saveDate(null) },
        ]}
      />
      {overlay === 'picker' && (
        <DateTimePicker
          mode="date"
          title={title}
          valueMs={getDayStartMs(getSuggestedDay(deal.dates, kind, today))}
          onConfirm={(pickedMs) => saveDate(getShanghaiDay(pickedMs)).catch(showErrorToast)}
          onCancel={() => setOverlay(null)}
        />
      )}
    </>
  );
}

export function DealDates({ deal, isEditable }: DealDatesProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <>
      <SectionHeader title={t('deals.fields.dates')} />
      <RowGroup>
        {listDateKinds(deal).map((kind) => (
          <DateRow key={kind} deal={deal} kind={kind} today={today} isEditable={isEditable} />
        ))}
      </RowGroup>
      {isEditable && deal.kind === 'rent' && (
        <Text variant="caption" color="tertiary">
          {t('deals.leaseReminderHint', { dayCount: LEASE_REMINDER_DAYS })}
        </Text>
      )}
    </>
  );
}
