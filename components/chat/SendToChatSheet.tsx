import type { ReactNode } from 'react';

import type { SheetProps } from '../ui/Sheet';

export function SendToChatSheet(_props: SheetProps & { text: string }): ReactNode {
  return null;
}
