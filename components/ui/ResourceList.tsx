import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/tokens';
import type { Resource } from '@/hooks/useRecords';

import { ResourceFallback } from './ResourceView';
import { ScrollBody, useBodyPadding } from './Screen';
import { ListSkeleton } from './Skeleton';
import type { Action } from './useAction';
import { useRefreshControl } from './useRefreshControl';

/** About one screen of cards. */
const INITIAL_ROW_COUNT = 4;

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'renderItem' | 'getItemType' | 'onEndReached'> {
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
}

interface RowListProps<Item> extends ListProps<Item> {
  rows: Item[];
  onRefresh?: Action;
}

interface ResourceListProps<Item> extends ListProps<Item> {
  resource: Resource<Item[]>;
  /** Shown once the server has confirmed that there is nothing. Pass `NoResults` while a filter is active. */
  emptyState: ReactNode;
  skeleton?: ReactNode;
  isRefreshable?: boolean;
}

function Separator(): ReactNode {
  return <View style={{ height: spacing.md }} />;
}

function getItemKey({ id }: { id: string }): string {
  return id;
}

/** Draws the first rows before it renders the others, because FlashList shows nothing until it has filled the viewport. */
function RowList<Item extends { id: string }>({
  rows,
  header,
  footer,
  onRefresh,
  onEndReached,
  ...listProps
}: RowListProps<Item>): ReactNode {
  const padding = useBodyPadding();
  const refreshControl = useRefreshControl(onRefresh);
  // Not `useDeferredValue`: FlashList mutates its layout while it renders, so an interrupted render makes it read past `data`.
  const [isInitialRender, setIsInitialRender] = useState(rows.length > INITIAL_ROW_COUNT);

  return (
    <FlashList
      {...listProps}
      data={isInitialRender ? rows.slice(0, INITIAL_ROW_COUNT) : rows}
      onEndReached={isInitialRender ? undefined : onEndReached}
      onLoad={() => setIsInitialRender(false)}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={{ gap: spacing.md, paddingBottom: spacing.md }}>{header}</View> : null}
      ListFooterComponent={footer && !isInitialRender ? <View style={{ paddingTop: spacing.md }}>{footer}</View> : null}
      contentContainerStyle={padding}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // With the default anchoring, a row that arrives at the top would be inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

/** A recycling list with pull to refresh and every state. Define `renderItem` outside the component. */
export function ResourceList<Item extends { id: string }>({
  resource,
  emptyState,
  skeleton = <ListSkeleton />,
  header,
  isRefreshable = true,
  ...listProps
}: ResourceListProps<Item>): ReactNode {
  const onRefresh = isRefreshable ? resource.refresh : undefined;

  if (resource.data.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        {header}
        {resource.status === 'ready' ? emptyState : <ResourceFallback resource={resource} skeleton={skeleton} />}
      </ScrollBody>
    );
  }
  return <RowList {...listProps} rows={resource.data} header={header} onRefresh={onRefresh} />;
}
