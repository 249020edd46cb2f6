import type { ReactNode } from 'react';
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
  footer?: ReactNode;
}

/** A paged list whose rows together form one card. */
export function CardList<Item>({
  getKey,
  renderRow,
  ...listProps
}: CardListProps<Item>): ReactNode {
  const lastItem = listProps.list.data?.at(-1);
  return (
    <PagedList
      {...listProps}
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
