import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Footer, useBottomInset } from './footer';
import { Column } from './layout';
import { ScreenFrame } from './screen';
import { GUTTER, space } from './theme';

interface Props<Item> {
  title?: string;
  /** Scrolls away above the items. */
  header?: ReactNode;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Shown in place of the items when there are none. */
  empty: ReactElement;
  /** Scrolls into view below the items. */
  after?: ReactNode;
  /** The main action. */
  footer?: ReactNode;
}

/** A screen around a virtual list, which draws only the items in view. */
export function ListScreen<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { title, header, items, renderItem, empty, after, footer } = props;
  const bottomInset = useBottomInset();

  return (
    <ScreenFrame title={title}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListHeaderComponent={
          <Column gap="xl" style={styles.header}>
            {header}
          </Column>
        }
        ListEmptyComponent={empty}
        ListFooterComponent={
          <Column style={[styles.after, !footer && { marginBottom: bottomInset }]}>{after}</Column>
        }
        // On by default, this would hold an old first row in place and hide a new one above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {footer && <Footer>{footer}</Footer>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  header: { paddingVertical: space.md },
  item: { paddingBottom: space.sm },
  after: { paddingVertical: space.lg },
});
