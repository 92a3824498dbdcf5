import {FlashList} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {useOnline} from '@/store/connection';

import {Failure} from './Notice';
import {Awaiting, type Loadable, Spinner} from './States';

interface ListProps<Item> {
  query: Loadable & {
    data: unknown;
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?(options: {cancelRefetch: boolean}): unknown;
  };
  items: readonly Item[];
  keyOf(item: NoInfer<Item>): string;
  render(item: Item, index: number): ReactElement;
  header?: ReactNode;
  empty?: ReactElement;
  footer?: ReactNode;
}

const PAGE_MARGIN = {paddingHorizontal: 16, paddingBottom: 8};

/** A long list with its loading, empty and failed states. It loads on as it scrolls, and refreshes when pulled. */
export function List<Item>({query, items, keyOf, render, header, empty, footer}: ListProps<Item>) {
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  async function pull() {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({item, index}) => <View className="pb-2.5">{render(item, index)}</View>}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={query.data === undefined ? <Awaiting query={query} /> : empty}
      ListFooterComponent={
        <View className="gap-3">
          {query.isFetchingNextPage && <Spinner />}
          {online && query.data !== undefined && <Failure error={query.error} />}
          {footer}
        </View>
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage?.({cancelRefetch: false})}
      onEndReachedThreshold={1}
      refreshing={pulled && online}
      onRefresh={() => void pull()}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PAGE_MARGIN}
      tabIndex={0}
    />
  );
}
