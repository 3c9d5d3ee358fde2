import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useColleagueName } from '@/hooks/useScope';

import { Badge } from '../ui/Badge';
import { Notice } from '../ui/Notice';

interface OwnershipProps {
  record: { agentId: string };
}

/** Names the colleague on a list row. It renders nothing for the agent's own record. */
export function ColleagueBadge({ record }: OwnershipProps): ReactNode {
  const name = useColleagueName(record);
  return name ? <Badge label={name} tone="info" icon="user" /> : null;
}

/** Says on a detail screen whose record it is. It renders nothing for the agent's own record. */
export function ReadOnlyNotice({ record }: OwnershipProps): ReactNode {
  const { t } = useTranslation();
  const name = useColleagueName(record);
  return name ? <Notice tone="info" icon="eye" message={t('common.scope.readOnly', { name })} /> : null;
}
