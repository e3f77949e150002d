import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '../layout/Section';
import { useScrollProps } from '../layout/useScrollProps';
import { SPACING } from '../theme/tokens';
import { RowFrame } from './RowFrame';

export interface ListSection<Item> {
  title?: string;
  items: readonly Item[];
}

interface CardListProps<Item> {
  sections: readonly ListSection<Item>[];
  header?: ReactElement;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: unknown;
  /** Without it, rows are keyed by index and are updated in place when `sections` changes. */
  getKey?(item: Item): string;
  /** If it is referentially stable, the rows do not render with their parent. */
  renderItem(item: Item): ReactNode;
  onEndReached?(): void;
}

type Entry<Item> =
  | { type: 'title'; title: string }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean };

const NO_SCROLL_ANCHORING = { disabled: true };

function flattenSections<Item>(sections: readonly ListSection<Item>[]): Entry<Item>[] {
  const entries: Entry<Item>[] = [];
  for (const { title, items } of sections) {
    if (title !== undefined && items.length > 0) {
      entries.push({ type: 'title', title });
    }
    items.forEach((item, index) => {
      entries.push({
        type: 'item',
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      });
    });
  }
  return entries;
}

/** The virtualized body of a `Screen`. Each section is drawn as a card under its title. */
export function CardList<Item>({
  sections,
  header,
  scrollResetKey,
  getKey,
  renderItem,
  onEndReached,
}: CardListProps<Item>): ReactNode {
  const scrollProps = useScrollProps();
  const listRef = useRef<FlashListRef<Entry<Item>>>(null);
  const entries = useMemo(() => flattenSections(sections), [sections]);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  function getEntryKey(entry: Entry<Item>, index: number): string {
    return entry.type === 'title' ? entry.title : (getKey?.(entry.item) ?? String(index));
  }

  const renderEntry = useCallback(
    ({ item: entry, index }: { item: Entry<Item>; index: number }): ReactElement => {
      if (entry.type === 'title') {
        return (
          <View style={[styles.title, index > 0 && styles.followingTitle]}>
            <SectionLabel>{entry.title}</SectionLabel>
          </View>
        );
      }
      return (
        <RowFrame isFirst={entry.isFirst} isLast={entry.isLast}>
          {renderItem(entry.item)}
        </RowFrame>
      );
    },
    [renderItem],
  );

  return (
    <FlashList
      {...scrollProps}
      ref={listRef}
      data={entries}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      getItemType={(entry) => entry.type}
      keyExtractor={getEntryKey}
      renderItem={renderEntry}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  followingTitle: { paddingTop: SPACING.lg },
});
