import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/tokens';

import { ProgressRing } from '../ui/Progress';

export function getQualityColor(score: number): ColorName {
  if (score >= 80) return 'success';
  return score >= 40 ? 'brand' : 'warning';
}

export function QualityRing({ score, size }: { score: number; size?: number }): ReactNode {
  return <ProgressRing progress={score / 100} color={getQualityColor(score)} label={String(score)} size={size} />;
}
