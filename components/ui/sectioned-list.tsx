import type { ReactElement } from 'react';

import { FlashList } from '@shopify/flash-list';

import { PAGE_PADDING } from '@/constants/theme';

import { GroupedRow } from './card';
import { SectionLabel } from './section-text';

export interface Section<Item> {
  title: string;
  items: Item[];
}

type Row<Item> =
  | { kind: 'title'; key: string; title: string }
  | { kind: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface SectionedListProps<Item> {
  /** A section without items is left out. */
  sections: Section<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
}

/** A virtualized list that draws each section as a labelled card of rows. */
export function SectionedList<Item>(props: SectionedListProps<Item>) {
  const { sections, getKey, renderItem, header, footer } = props;
  return (
    <FlashList
      data={sections.flatMap((section) => toRows(section, getKey))}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) =>
        row.kind === 'title' ? (
          <SectionLabel>{row.title}</SectionLabel>
        ) : (
          <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
            {renderItem(row.item)}
          </GroupedRow>
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={PAGE_PADDING}
    />
  );
}

function toRows<Item>(
  { title, items }: Section<Item>,
  getKey: (item: Item) => string,
): Row<Item>[] {
  const [firstItem] = items;
  if (firstItem === undefined) return [];
  return [
    { kind: 'title', key: `title:${getKey(firstItem)}`, title },
    ...items.map((item, index) => ({
      kind: 'item' as const,
      key: getKey(item),
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ];
}
