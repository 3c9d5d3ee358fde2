import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientForm } from '@/components/client/ClientForm';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { useRecord } from '@/hooks/useRecords';
import { useIsOwner } from '@/hooks/useScope';

export default function ClientEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const client = useRecord('clients', id);
  const isOwner = useIsOwner(client.data);

  if (id && !client.data) return <ResourceFallbackScreen title={t('clients.editTitle')} resource={client} />;
  if (id && !isOwner) return <Redirect href={`/clients/${id}`} />;
  return <ClientForm key={id} client={client.data} />;
}
