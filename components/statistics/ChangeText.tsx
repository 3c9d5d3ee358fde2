import type { ReactNode } from 'react';

import { formatChangePercent } from '@/lib/format/statistics';

import { Text } from '../ui/Text';

interface ChangeTextProps {
  percent: number | null;
  /** For a figure whose rise is neither good nor bad, such as spend. */
  isNeutral?: boolean;
}

export function ChangeText({ percent, isNeutral }: ChangeTextProps): ReactNode {
  if (percent === null) return null;
  const directionColor = percent > 0 ? 'success' : 'error';
  return (
    <Text variant="secondaryStrong" color={isNeutral || percent === 0 ? 'tertiary' : directionColor}>
      {formatChangePercent(percent)}
    </Text>
  );
}
