import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/lib/navigation';

import { IconButton } from './Button';

export function BackButton({ variant = 'plain' }: Pick<ComponentProps<typeof IconButton>, 'variant'>): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="chevronLeft" variant={variant} label={t('common.back')} onPress={goBack} />;
}
