import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/tokens';
import type { ClientStage } from '@/domain/clients/client';

import { Badge } from '../ui/Badge';

const TONES: Record<ClientStage, Tone> = {
  new: 'accent',
  contacted: 'info',
  viewing: 'brand',
  negotiating: 'warning',
  closed: 'success',
  lost: 'neutral',
};

export function ClientStageBadge({ stage }: { stage: ClientStage }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`clients.stages.${stage}`)} tone={TONES[stage]} />;
}
