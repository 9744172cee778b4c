import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { getNameKey } from "@/lib/text/names";
import { useTheme } from "@/theme/ThemeProvider";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChipListProps = { labels: string[]; selectedLabel: string; onSelect: (label: string) => void };

/** A single-choice row of chips that scrolls through the 16-point padding of its parent. */
export function ChipList({ labels, selectedLabel, onSelect }: ChipListProps): ReactNode {
  const { tw } = useTheme();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={tw`-mx-4 shrink-0 grow-0`}
      contentContainerStyle={tw`gap-1.5 px-4`}
    >
      {labels.map((label) => {
        const isSelected = getNameKey(label) === getNameKey(selectedLabel);
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(label)}
            style={tw`justify-center`}
          >
            <View
              style={tw.style(
                "max-w-60 rounded-[20px] border px-3.5 py-2",
                isSelected ? "border-text bg-text" : "border-border bg-surface",
              )}
            >
              <Text variant="secondary" font="semibold" color={isSelected ? "background" : "text"}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
