import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import type { ListState } from '@/hooks/queryState';

import { Button } from './Button';
import { QueryContent } from './QueryContent';
import { Skeleton } from './Skeleton';
import { useScrollProps } from './useScrollProps';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'ListHeaderComponent' | 'ItemSeparatorComponent'
> {
  list: ListState<Item>;
  emptyState: ReactNode;
  skeletonHeight: number;
  /** Shown after the last page. */
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list with paging, pull to refresh, and its loading, empty and error states. */
export function PagedList<Item>({
  list,
  emptyState,
  skeletonHeight,
  footer,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  return (
    <FlashList
      data={list.data}
      onEndReached={list.loadNextPage}
      keyboardDismissMode="on-drag"
      // FlashList would otherwise hold the first row in position and hide a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={CardSeparator}
      ListEmptyComponent={
        <QueryContent query={list} skeletonHeights={Array<number>(4).fill(skeletonHeight)}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={
        <View className="pt-3">
          {!list.hasNextPage && footer}
          {list.hasNextPage && !list.error && <Skeleton heights={[skeletonHeight]} />}
          {list.hasNextPage && list.error && (
            <Button variant="secondary" label="Load more" onPress={list.loadNextPage} />
          )}
        </View>
      }
      {...useScrollProps(list.refetch)}
      {...listProps}
    />
  );
}

function CardSeparator(): ReactNode {
  return <View className="h-3" />;
}
