import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lead } from '@/domain/leads/lead';
import { getRegionName } from '@/domain/regions';
import { formatLayout } from '@/lib/format/listing';
import { formatBudget } from '@/lib/format/money';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { ColleagueBadge } from '../store/Ownership';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface LeadHeadingProps {
  lead: Lead;
  badge: ReactNode;
  action?: ReactNode;
  isMuted?: boolean;
}

export function LeadHeading({ lead, badge, action, isMuted = false }: LeadHeadingProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between">
        <Text variant="section" color={isMuted ? 'tertiary' : 'primary'} fit="line">
          {joinFacts([t(`clients.kinds.${lead.kind}`), formatBudget(lead, language)])}
        </Text>
        {badge}
      </Row>
      <Row gap="sm">
        <Column fill>
          <Text variant="secondary" color="secondary">
            {joinFacts([getRegionName(lead.intentDistrict, language), formatLayout(lead, language)])}
          </Text>
        </Column>
        <ColleagueBadge record={lead} />
        {action}
      </Row>
    </Column>
  );
}
