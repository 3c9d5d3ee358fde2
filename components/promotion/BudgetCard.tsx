import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BUDGET_PRESETS_FEN, formatFenInput } from '@/domain/promotions/termsForm';
import { getDayStartMs, getShanghaiDay } from '@/domain/time';
import { useToday } from '@/hooks/useNow';
import { formatFenShort } from '@/lib/format/money';
import { translateFieldError } from '@/lib/i18n/errorMessages';

import { Card } from '../ui/Card';
import { ChipGroup, type Option } from '../ui/Chip';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldError } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { TermsForm } from './useTermsForm';

type BudgetChoice = number | 'custom';

export function BudgetCard({ form }: { form: TermsForm }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { control, bidFen, budgetFen = 0, endDate, setField, lockField } = form;
  const { errors } = useFormState({ control });
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const isCustom = isCustomChosen || !BUDGET_PRESETS_FEN.includes(budgetFen);
  const maxClickCount = bidFen ? Math.floor(budgetFen / bidFen) : 0;
  const options: Option<BudgetChoice>[] = [
    ...BUDGET_PRESETS_FEN.map((value) => ({ value, label: formatFenShort(value) })),
    { value: 'custom', label: t('promotions.otherAmount') },
  ];

  function chooseBudget(choice: BudgetChoice): void {
    setIsCustomChosen(choice === 'custom');
    if (choice !== 'custom') setField('dailyBudgetFen', formatFenInput(choice));
  }

  function startCustomBudget(): void {
    // Keeps the field mounted when the typed text passes through a preset, as 200 does through 20.
    setIsCustomChosen(true);
    lockField('dailyBudgetFen');
  }

  return (
    <Card>
      <Row gap="md" justify="space-between">
        <Text variant="secondary" color="secondary">
          {t('promotions.dailyBudget')}
        </Text>
        {maxClickCount > 0 && (
          <Text variant="secondary" color="tertiary" align="right">
            {t('promotions.maxClicks', { count: maxClickCount })}
          </Text>
        )}
      </Row>
      <ChipGroup options={options} selectedValues={[isCustom ? 'custom' : budgetFen]} onPress={chooseBudget} />
      {isCustom ? (
        <FormTextField
          control={control}
          name="dailyBudgetFen"
          label={t('promotions.customBudget')}
          prefix="¥"
          inputMode="decimal"
          selectTextOnFocus
          autoFocus={isCustomChosen}
          onFocus={startCustomBudget}
        />
      ) : (
        <FieldError message={translateFieldError(t, errors.dailyBudgetFen)} />
      )}
      <DateTimeField
        mode="date"
        label={t('promotions.endDate')}
        valueMs={getDayStartMs(endDate)}
        minimumMs={getDayStartMs(today)}
        error={endDate < today ? t('errors.endDateInPast') : undefined}
        onChange={(valueMs) => setField('endDate', getShanghaiDay(valueMs))}
      />
    </Card>
  );
}
