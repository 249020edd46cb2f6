import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { PagedList } from '@/components/ui/PagedList';
import type { ListState } from '@/hooks/queryState';

const getRowClasses = tv({
  base: 'bg-card px-2',
  variants: { isFirst: { true: 'rounded-t-card pt-2' }, isLast: { true: 'rounded-b-card pb-2' } },
});

interface CardListProps<Item> {
  list: ListState<Item>;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactNode;
  header?: ReactElement;
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A paged list whose rows together form one card. */
export function CardList<Item>({
  getKey,
  renderRow,
  header,
  ...listProps
}: CardListProps<Item>): ReactNode {
  const lastItem = listProps.list.data?.at(-1);
  return (
    <PagedList
      {...listProps}
      ListHeaderComponent={header}
      skeletonHeight={64}
      keyExtractor={getKey}
      ItemSeparatorComponent={null}
      renderItem={({ item, index }) => (
        <View className={getRowClasses({ isFirst: index === 0, isLast: item === lastItem })}>
          {renderRow(item)}
        </View>
      )}
    />
  );
}
