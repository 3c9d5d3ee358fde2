import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, sizes, spacing } from '@/constants/tokens';
import { groupByYear, MONTHS_PER_YEAR, sumInstallments, type Installment } from '@/domain/calculator/mortgage';
import { formatFen } from '@/lib/format/money';
import { createStyles } from '@/lib/theme';

import { Icon } from '../ui/Icon';
import { Column, Divider, Row } from '../ui/Layout';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLUMNS = ['month', 'payment', 'principal', 'interest', 'balance'] as const;
const COLUMN_WEIGHTS = [2.5, 7, 7, 7, 9];

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" accessible>
      {cells.map((cell, index) => (
        <Text
          key={COLUMNS[index]}
          variant={index === 1 && !isHeader ? 'captionStrong' : 'caption'}
          color={isHeader || index === 0 ? 'tertiary' : 'primary'}
          align={index === 0 ? undefined : 'right'}
          fit="cell"
          style={[styles.cell, { flex: COLUMN_WEIGHTS[index] }]}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
}

function MonthTable({ installments, firstMonth }: { installments: Installment[]; firstMonth: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.table}>
      <TableRow isHeader cells={COLUMNS.map((column) => t(`calculator.schedule.columns.${column}`))} />
      {installments.map(({ paymentFen, interestFen, balanceFen }, index) => {
        const amounts = [paymentFen, paymentFen - interestFen, interestFen, balanceFen];
        const cells = amounts.map((amountFen) => formatFen(amountFen).replace('¥', ''));
        return <TableRow key={index} cells={[String(firstMonth + index), ...cells]} />;
      })}
    </Column>
  );
}

/** One year is expanded at a time, so the list stays short enough to need no recycling. */
function YearList({ schedule }: { schedule: Installment[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [expandedIndex, setExpandedIndex] = useState<number | null>(0);

  return (
    <Column>
      {groupByYear(schedule).map((installments, index) => {
        const isExpanded = index === expandedIndex;
        const label = t('calculator.schedule.year', { year: index + 1 });
        return (
          <Column key={index}>
            <Touchable
              label={label}
              aria-expanded={isExpanded}
              onPress={() => setExpandedIndex(isExpanded ? null : index)}
              style={styles.year}
            >
              <Column fill>
                <Text variant="bodyStrong">{label}</Text>
              </Column>
              <Text variant="secondary" color="secondary" style={styles.cell}>
                {t('calculator.schedule.yearTotal', { amount: formatFen(sumInstallments(installments).paymentFen) })}
              </Text>
              <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={18} color="tertiary" />
            </Touchable>
            {isExpanded ? (
              <MonthTable installments={installments} firstMonth={index * MONTHS_PER_YEAR + 1} />
            ) : (
              <Divider />
            )}
          </Column>
        );
      })}
    </Column>
  );
}

export function ScheduleSheet({
  schedule,
  ...sheet
}: Omit<SheetProps, 'title'> & { schedule: Installment[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} isTall title={t('calculator.schedule.title')}>
      <YearList schedule={schedule} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  year: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.button },
  table: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  cell: { fontVariant: ['tabular-nums'] },
}));
