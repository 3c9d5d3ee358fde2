import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useConnection';
import { useLowBalancePromotions } from '@/hooks/useWallet';

import { useSetPromotionStatus } from '../promotion/useSetPromotionStatus';
import { Notice } from '../ui/Notice';

/** Reports the promotions that a low balance paused, and resumes them in one tap once the balance covers them. */
export function LowBalanceNotice(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const setStatus = useSetPromotionStatus();
  const { paused, resumable } = useLowBalancePromotions();
  if (paused.length === 0) return null;
  if (resumable.length === 0) {
    return (
      <Notice tone="warning" icon="triangleAlert" message={t('promotions.lowBalance', { count: paused.length })} />
    );
  }

  const count = resumable.length;
  return (
    <Notice
      icon="megaphone"
      message={t('promotions.resumable', { count })}
      action={{
        label: t('promotions.resumeAll', { count }),
        disabled: !isOnline,
        onPress: () => setStatus(resumable, 'active'),
      }}
    />
  );
}
