import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PreviewStep } from '@/components/spreadsheet/PreviewStep';
import { ResultStep } from '@/components/spreadsheet/ResultStep';
import { SourceStep } from '@/components/spreadsheet/SourceStep';
import { useImportFlow } from '@/hooks/useImport';

export default function ImportScreen(): ReactNode {
  const recordType = useLocalSearchParams().recordType === 'listings' ? 'listings' : 'clients';
  const flow = useImportFlow();
  const { plan, status } = flow;

  if (!plan) return <SourceStep recordType={recordType} flow={flow} />;
  return status === 'idle' ? (
    <PreviewStep plan={plan} flow={flow} />
  ) : (
    <ResultStep plan={plan} flow={flow} status={status} />
  );
}
