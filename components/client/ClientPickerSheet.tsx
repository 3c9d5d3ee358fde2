import type { ReactNode } from 'react';

import type { Client } from '@/domain/clients/client';

import type { SheetProps } from '../ui/Sheet';

export function ClientPickerSheet(
  _props: SheetProps & { clients: Client[]; onSelect: (client: Client) => unknown },
): ReactNode {
  return null;
}
