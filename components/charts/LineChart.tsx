import type { ReactNode } from 'react';

export interface ChartPoint {
  label: string;
  /** Null is a gap. */
  value: number | null;
}

interface LineChartProps {
  /** What a screen reader announces. */
  label: string;
  points: ChartPoint[];
  formatValue: (value: number) => string;
  /** A low chart without the value axis, for a card on a detail screen. */
  isCompact?: boolean;
}

export function LineChart(_props: LineChartProps): ReactNode {
  return null;
}
