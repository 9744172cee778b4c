import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useTheme } from "@/theme/ThemeProvider";
import { Overline } from "./Overline";

type ListGroup<Item> = { title?: string; items: Item[] };

type Cell<Item> =
  | { type: "title"; key: string; title: string }
  | { type: "row"; key: string; item: Item; isFirst: boolean; isLast: boolean };

type GroupedListProps<Item> = {
  groups: ListGroup<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyState?: ReactElement;
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: string;
};

/** A virtualized list that draws each group of rows as one card. */
export function GroupedList<Item>({
  groups,
  getKey,
  renderRow,
  header,
  emptyState,
  scrollResetKey,
}: GroupedListProps<Item>): ReactNode {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement {
    if (cell.type === "title") return <Overline style={tw`px-1 pt-4 pb-2`}>{cell.title}</Overline>;
    return (
      <View
        style={tw.style(
          "overflow-hidden border-r border-l border-border bg-surface px-4",
          cell.isFirst && "rounded-t-card border-t",
          cell.isLast && "rounded-b-card border-b",
        )}
      >
        <View style={!cell.isFirst && tw`border-t border-border`}>{renderRow(cell.item)}</View>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={groups.flatMap((group) => createCells(group, getKey))}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={renderCell}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomInset + 16 }}
    />
  );
}

function createCells<Item>({ title = "", items }: ListGroup<Item>, getKey: (item: Item) => string): Cell<Item>[] {
  const rows = items.map((item, index): Cell<Item> => ({
    type: "row",
    key: `${title}/${getKey(item)}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title !== "" && rows.length > 0 ? [{ type: "title", key: title, title }, ...rows] : rows;
}
