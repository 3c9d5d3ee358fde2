import { useState, type ReactNode } from 'react';
import { useFieldArray, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import { QuickReplyField } from '@/components/chat/QuickReplyField';
import { Button } from '@/components/ui/Button';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { MAX_QUICK_REPLY_COUNT, quickRepliesFormSchema } from '@/domain/chats/forms';
import { useAccount } from '@/hooks/useAccount';
import { useQuickReplies } from '@/hooks/useChats';
import { useProfile } from '@/hooks/useProfile';
import { goBack } from '@/lib/navigation';

export default function QuickRepliesScreen(): ReactNode {
  const { t } = useTranslation();
  const { writer } = useAccount();
  const [baseProfile] = useState(useProfile());
  const defaultValues = { replies: useQuickReplies().map((text) => ({ text })) };
  const { control, handleSubmit } = useForm({ resolver: createResolver(quickRepliesFormSchema), defaultValues });
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'replies' });
  const allowLeaving = useDiscardGuard(useFormState({ control }).isDirty);

  async function saveReplies(values: { quickReplies: string[] }): Promise<void> {
    await writer.updateRecord('agents', baseProfile, values);
    showToast(t('common.saved'));
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      title={t('chats.quickReplies.title')}
      footer={<Button label={t('common.save')} fill onPress={handleSubmit(saveReplies)} />}
    >
      <ScrollBody>
        <Text variant="secondary" color="tertiary">
          {t('chats.quickReplies.hint')}
        </Text>
        {fields.map(({ id }, index) => (
          <QuickReplyField
            key={id}
            control={control}
            index={index}
            onMoveUp={() => swap(index, index - 1)}
            onRemove={() => remove(index)}
          />
        ))}
        {fields.length < MAX_QUICK_REPLY_COUNT && (
          <Button
            label={t('chats.quickReplies.add')}
            icon="plus"
            variant="tinted"
            onPress={() => append({ text: '' })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
