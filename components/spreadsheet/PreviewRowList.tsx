import type { ReactNode } from 'react';

import type { ImportPreview, PreviewRow } from '@/domain/spreadsheets/contracts';

import { ResourceList } from '../ui/ResourceList';
import { PreviewRowCard } from './PreviewRowCard';

interface PreviewRowListProps {
  rows: PreviewRow[];
  columns: ImportPreview['columns'];
  header: ReactNode;
}

export function PreviewRowList({ rows, columns, header }: PreviewRowListProps): ReactNode {
  return (
    <ResourceList
      resource={{
        data: rows.map((row) => ({ id: String(row.rowNumber), row })),
        status: 'ready',
        refresh: () => undefined,
      }}
      renderItem={({ item }) => <PreviewRowCard row={item.row} columns={columns} />}
      header={header}
      emptyState={null}
      isRefreshable={false}
    />
  );
}
