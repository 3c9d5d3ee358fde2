import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FirstStep } from '@/hooks/useHome';

import { Card } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { Column } from '../ui/Layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/Progress';
import { SectionHeader } from '../ui/SectionHeader';

const STEPS = [
  { name: 'listing', icon: 'building2', tone: 'brand', href: '/listings/edit' },
  { name: 'clients', icon: 'fileSpreadsheet', tone: 'success', href: '/spreadsheets/import?recordType=clients' },
  { name: 'card', icon: 'idCard', tone: 'accent', href: '/profile/edit' },
] as const;

export function FirstStepsCard({ isDone }: { isDone: Record<FirstStep, boolean> }): ReactNode {
  const { t } = useTranslation();
  const doneCount = STEPS.filter(({ name }) => isDone[name]).length;

  return (
    <Card>
      <SectionHeader
        title={t('home.firstSteps.title')}
        note={t('home.firstSteps.progress', { doneCount, stepCount: STEPS.length })}
      />
      <ProgressBar progress={doneCount / STEPS.length} />
      <Column>
        {STEPS.map(({ name, icon, tone, href }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`home.firstSteps.${name}.title`)}
            subtitle={t(`home.firstSteps.${name}.message`)}
            trailing={isDone[name] ? <CheckMark isChecked /> : undefined}
            onPress={() => router.push(href)}
          />
        ))}
      </Column>
    </Card>
  );
}
