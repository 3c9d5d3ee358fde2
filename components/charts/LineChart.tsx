import type { ReactNode } from 'react';

import type { LineChartProps } from './types';

export type { ChartPoint } from './types';

/** An inline require defers d3 until the first chart renders and, unlike `lazy`, shows no fallback frame. */
function loadLinePlot(): typeof import('./LinePlot') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./LinePlot');
}

export function LineChart(props: LineChartProps): ReactNode {
  const { LinePlot } = loadLinePlot();
  return <LinePlot {...props} />;
}
