import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { dealNotesSchema, type Deal } from '@/domain/deals/deal';
import { useAccount } from '@/hooks/useAccount';

import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { TextEntrySheet } from '../ui/TextEntrySheet';

export function DealNotes({ deal, isEditable }: { deal: Deal; isEditable: boolean }): ReactNode {
  const { t } = useTranslation();
  const { writer } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  const editAction = {
    label: t(deal.notes ? 'deals.notes.edit' : 'deals.notes.add'),
    onPress: () => setIsEditing(true),
  };

  return (
    <>
      <SectionHeader title={t('deals.fields.notes')} action={isEditable ? editAction : undefined} />
      <Card>
        <Text selectable color={deal.notes ? 'primary' : 'tertiary'}>
          {deal.notes || t('deals.notes.empty')}
        </Text>
      </Card>
      <TextEntrySheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={editAction.label}
        label={t('deals.fields.notes')}
        savedText={deal.notes}
        textSchema={dealNotesSchema}
        multiline
        submitLabel={t('common.save')}
        onSubmit={(notes, baseNotes) => writer.updateRecord('deals', { ...deal, notes: baseNotes }, { notes })}
      />
    </>
  );
}
