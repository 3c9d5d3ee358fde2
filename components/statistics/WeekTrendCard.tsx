import type { ReactNode } from 'react';

export function WeekTrendCard(): ReactNode {
  return null;
}
