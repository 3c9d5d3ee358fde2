import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/tokens';
import {
  addCustomItem,
  countDoneItems,
  customItemSchema,
  getStandardItemKey,
  listStageItems,
} from '@/domain/deals/checklist';
import type { ChecklistItem, Deal, OpenDealStage } from '@/domain/deals/deal';
import { useDealWriter } from '@/hooks/useDeals';
import { formatDate } from '@/lib/format/dates';
import { playSelectionHaptic } from '@/lib/haptics';
import { useLanguage } from '@/lib/i18n';

import { IconButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { useConfirm } from '../ui/SheetProvider';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useAction } from '../ui/useAction';
import { TextEntrySheet } from '../ui/TextEntrySheet';

interface ChecklistProps {
  deal: Deal;
  isEditable: boolean;
}

function ItemRow({ deal, item, isEditable }: ChecklistProps & { item: ChecklistItem }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const confirmAction = useConfirm();
  const { updateDeal, toggleItem } = useDealWriter(deal);
  const { runAction: runToggle } = useAction(() => {
    playSelectionHaptic();
    return toggleItem(item);
  });
  const standardKey = getStandardItemKey(item);
  const label = standardKey ? t(`deals.items.${standardKey}`) : item.item;

  async function removeItem(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deals.checklist.removeQuestion'),
      message: label,
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await updateDeal({ checklist: deal.checklist.filter((candidate) => candidate !== item) });
  }

  const content = (
    <>
      <CheckMark isChecked={item.done} />
      <Column fill>
        <Text color={item.done ? 'tertiary' : 'primary'}>{label}</Text>
      </Column>
      {item.doneAt !== null && (
        <Text variant="secondary" color="tertiary">
          {formatDate(item.doneAt, 'day', language)}
        </Text>
      )}
    </>
  );

  if (!isEditable)
    return (
      <Row accessible aria-checked={item.done} style={styles.item}>
        {content}
      </Row>
    );
  return (
    <Row gap="md">
      <Column fill>
        <Touchable role="checkbox" label={label} aria-checked={item.done} onPress={runToggle} style={styles.item}>
          {content}
        </Touchable>
      </Column>
      {item.isCustom && (
        <IconButton icon="x" size={28} label={t('deals.checklist.remove', { item: label })} onPress={removeItem} />
      )}
    </Row>
  );
}

export function StageChecklist({ deal, stage, isEditable }: ChecklistProps & { stage: OpenDealStage }): ReactNode {
  const { t } = useTranslation();
  const { updateDeal } = useDealWriter(deal);
  const [isAdding, setIsAdding] = useState(false);
  const items = listStageItems(deal, stage);

  return (
    <>
      <SectionHeader
        title={t('deals.checklist.title', { stage: t(`deals.stages.${stage}`) })}
        note={t('deals.checklist.progress', { doneCount: countDoneItems(items), itemCount: items.length })}
      />
      <RowGroup>
        {items.map((item) => (
          <ItemRow key={item.item} deal={deal} item={item} isEditable={isEditable} />
        ))}
        {isEditable && (
          <ListRow
            icon="plus"
            title={t('deals.checklist.add')}
            titleColor="brand"
            trailing={null}
            onPress={() => setIsAdding(true)}
          />
        )}
      </RowGroup>
      <TextEntrySheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        title={t('deals.checklist.add')}
        label={t('deals.checklist.itemLabel')}
        textSchema={customItemSchema}
        submitLabel={t('common.add')}
        onSubmit={(text) => updateDeal({ checklist: addCustomItem(deal.checklist, stage, text) })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
  },
});
