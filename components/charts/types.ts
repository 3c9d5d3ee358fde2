export interface ChartPoint {
  label: string;
  /** A shorter form of `label` for the time axis. */
  axisLabel?: string;
  /** Null is a gap. */
  value: number | null;
}

export interface LineChartProps {
  /** What a screen reader announces. */
  label: string;
  points: ChartPoint[];
  formatValue: (value: number) => string;
  /** A low chart without the value axis, for a card on a detail screen. */
  isCompact?: boolean;
  /** Shown above the value axis. */
  unit?: string;
  /** Starts the value axis at zero instead of near the lowest value. */
  isZeroBased?: boolean;
}
