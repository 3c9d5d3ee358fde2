import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '@/hooks/useRecords';
import { goBack } from '@/lib/navigation';

import { Screen, ScrollBody } from './Screen';
import { CardsSkeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

interface ResourceFallbackProps {
  resource: Omit<Resource<unknown>, 'data'>;
  skeleton?: ReactNode;
}

/** Stands in for absent data: loading, offline, failed or, when the resource is ready, not found. */
export function ResourceFallback({
  resource: { status, refresh },
  skeleton = <CardsSkeleton />,
}: ResourceFallbackProps): ReactNode {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), onPress: refresh };
  switch (status) {
    case 'loading':
      return skeleton;
    case 'offline':
      return (
        <StateMessage
          icon="wifiOff"
          tone="warning"
          title={t('common.notOnPhone')}
          message={t('common.notOnPhoneMessage')}
          action={retryAction}
        />
      );
    case 'error':
      return (
        <StateMessage
          icon="circleAlert"
          tone="error"
          title={t('common.loadFailed')}
          message={t('common.loadFailedMessage')}
          action={retryAction}
        />
      );
    case 'ready':
      return (
        <StateMessage
          icon="searchX"
          tone="neutral"
          title={t('common.recordMissing')}
          message={t('common.recordMissingMessage')}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      );
  }
}

/** The whole screen of a route whose record is absent. */
export function ResourceFallbackScreen({ title, ...props }: ResourceFallbackProps & { title: string }): ReactNode {
  return (
    <Screen title={title}>
      <ScrollBody>
        <ResourceFallback {...props} />
      </ScrollBody>
    </Screen>
  );
}
