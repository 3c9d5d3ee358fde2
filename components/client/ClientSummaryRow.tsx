import type { ReactNode } from 'react';

import type { Client } from '@/domain/clients/client';
import { formatNeeds } from '@/lib/format/client';
import { useLanguage } from '@/lib/i18n';

import { Avatar } from '../ui/Avatar';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { ClientStageBadge } from './ClientStageBadge';

/** A client as one compact row: avatar, name, needs and stage. Any `ListRow` property overrides its default. */
export function ClientSummaryRow({ client, ...row }: { client: Client } & Partial<ListRowProps>): ReactNode {
  const language = useLanguage();
  return (
    <ListRow
      leading={<Avatar name={client.name} size={40} />}
      title={client.name}
      subtitle={formatNeeds(client, language)}
      trailing={<ClientStageBadge stage={client.stage} />}
      {...row}
    />
  );
}
