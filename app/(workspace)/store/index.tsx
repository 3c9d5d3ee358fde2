import type { ReactNode } from 'react';

import { StoreEntryForm } from '@/components/store/StoreEntryForm';
import { StoreOverview } from '@/components/store/StoreOverview';
import { useProfile } from '@/hooks/useProfile';

export default function StoreScreen(): ReactNode {
  return useProfile().storeId ? <StoreOverview /> : <StoreEntryForm />;
}
