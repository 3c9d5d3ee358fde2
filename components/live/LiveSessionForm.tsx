import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createResolver } from '@/lib/createResolver';
import { buildLiveFormSchema, type LiveForm, type LiveSession } from '@/domain/studio/liveSession';
import { useIsOnline } from '@/hooks/useConnection';
import { useLiveSessionActions } from '@/hooks/useLiveSessions';
import { useNow } from '@/hooks/useNow';
import { goBack } from '@/lib/navigation';

import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { ListRow } from '../ui/ListRow';
import { Screen, ScrollBody } from '../ui/Screen';
import { useConfirm } from '../ui/SheetProvider';
import { showToast } from '../ui/Toast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { LiveListingsCard, LiveScheduleField } from './LiveFormFields';

/** Creates a session, or edits the scheduled `session`. */
export function LiveSessionForm({ session }: { session?: LiveSession }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmAction = useConfirm();
  const { saveSession, endSession } = useLiveSessionActions();
  const [baseSession] = useState(session);
  const { control, handleSubmit } = useForm<LiveForm>({
    resolver: createResolver(buildLiveFormSchema(useNow())),
    defaultValues: {
      title: session?.title ?? '',
      listingIds: session?.listingIds ?? [],
      scheduledAt: session?.scheduledAt ?? null,
    },
    mode: 'onTouched',
  });
  const allowLeaving = useDiscardGuard(useFormState({ control }).isDirty);
  const startsNow = useWatch({ control, name: 'scheduledAt' }) === null;

  async function submitSession(form: LiveForm): Promise<void> {
    const id = await saveSession(form, baseSession);
    allowLeaving();
    if (form.scheduledAt === null) return router.replace({ pathname: '/studio/live', params: { id } });
    showToast(t('live.scheduled'));
    goBack();
  }

  async function confirmCancellation(scheduledSession: LiveSession): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('live.cancelTitle'),
      message: t('live.cancelMessage'),
      confirmLabel: t('live.cancelStream'),
      cancelLabel: t('live.keepStream'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await endSession(scheduledSession);
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      title={t(session ? 'live.editStream' : 'live.newStream')}
      footer={
        <Button
          fill
          label={t(startsNow ? 'live.openPreview' : 'live.saveSchedule')}
          disabled={!isOnline}
          onPress={handleSubmit(submitSession)}
        />
      }
    >
      <ScrollBody>
        <Card>
          <FormTextField
            control={control}
            name="title"
            label={t('live.streamTitle')}
            placeholder={t('live.titlePlaceholder')}
            enterKeyHint="done"
          />
          <LiveScheduleField control={control} />
        </Card>
        <LiveListingsCard control={control} />
        {session && (
          <RowGroup>
            <ListRow
              icon="ban"
              title={t('live.cancelStream')}
              titleColor="error"
              trailing={null}
              disabled={!isOnline}
              onPress={() => confirmCancellation(session)}
            />
          </RowGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}
