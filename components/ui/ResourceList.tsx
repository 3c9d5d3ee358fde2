import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/tokens';
import type { Resource } from '@/hooks/useRecords';

import { ResourceFallback } from './ResourceView';
import { ScrollBody, useBodyPadding } from './Screen';
import { ListSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

interface ResourceListProps<Item> extends Pick<FlashListProps<Item>, 'renderItem' | 'getItemType' | 'onEndReached'> {
  resource: Resource<Item[]>;
  /** Shown once the server has confirmed that there is nothing. Pass `NoResults` while a filter is active. */
  emptyState: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  isRefreshable?: boolean;
}

function Separator(): ReactNode {
  return <View style={{ height: spacing.md }} />;
}

function getItemKey({ id }: { id: string }): string {
  return id;
}

/** A recycling list with pull to refresh and every state. Define `renderItem` outside the component. */
export function ResourceList<Item extends { id: string }>({
  resource,
  emptyState,
  skeleton = <ListSkeleton />,
  header,
  footer,
  isRefreshable = true,
  ...listProps
}: ResourceListProps<Item>): ReactNode {
  const padding = useBodyPadding();
  const onRefresh = isRefreshable ? resource.refresh : undefined;
  const refreshControl = useRefreshControl(onRefresh);

  if (resource.data.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        {header}
        {resource.status === 'ready' ? emptyState : <ResourceFallback resource={resource} skeleton={skeleton} />}
      </ScrollBody>
    );
  }
  return (
    <FlashList
      {...listProps}
      data={resource.data}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={{ gap: spacing.md, paddingBottom: spacing.md }}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={{ paddingTop: spacing.md }}>{footer}</View> : null}
      contentContainerStyle={padding}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // With the default anchoring, a row that arrives at the top would be inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
