import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Column } from '../primitives/Column';
import { Spinner } from '../primitives/Spinner';
import { SPACING } from '../theme/metrics';
import { ListCell } from './ListCell';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ListScreenProps<Item> extends Omit<ScreenFrameProps, 'header'> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Usually returns a `ListRow`. */
  renderItem: (item: Item) => ReactNode;
  /** Consecutive items with the same title share a card below that title. */
  getSectionTitle?: (item: Item) => string;
  /** Shown while `items` is empty: a skeleton, an empty state or a failure. */
  placeholder?: ReactNode;
  onRefresh?: RefreshHandler;
  /** Loads the next page. Not called while `isLoadingMore`. */
  onEndReached?: () => unknown;
  isLoadingMore?: boolean;
  /** Scrolls with the list, after its last item. */
  listFooter?: ReactNode;
  /** Scrolls with the list, before its first item: banners, a search input, filters. */
  children?: ReactNode;
}

/** A screen whose content is a virtualized list drawn as rounded cards. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  getSectionTitle,
  placeholder,
  onRefresh,
  onEndReached,
  isLoadingMore = false,
  listFooter,
  children,
  ...frame
}: ListScreenProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset();

  function isInSection(index: number, title: string | undefined): boolean {
    const item = items[index];
    return item !== undefined && getSectionTitle?.(item) === title;
  }

  return (
    <ScreenFrame {...frame}>
      <FlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => {
          const title = getSectionTitle?.(item);
          return (
            <ListCell
              sectionTitle={title}
              isFirst={!isInSection(index - 1, title)}
              isLast={!isInSection(index + 1, title)}
            >
              {renderItem(item)}
            </ListCell>
          );
        }}
        ListHeaderComponent={<Column style={Boolean(children) && styles.header}>{children}</Column>}
        ListEmptyComponent={<Column style={styles.header}>{placeholder}</Column>}
        ListFooterComponent={
          <Column>
            {isLoadingMore && (
              <View style={styles.spinner}>
                <Spinner />
              </View>
            )}
            {listFooter}
          </Column>
        }
        onEndReached={() => {
          if (items.length > 0 && !isLoadingMore) {
            void onEndReached?.();
          }
        }}
        initialNumToRender={14}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: frame.footer ? 0 : bottomInset }]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl },
  header: { paddingBottom: SPACING.md },
  spinner: { padding: SPACING.md },
});
