import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeProvider";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type Segment<Value> = { value: Value; label: string; renderIcon?: (color: ColorName) => ReactNode };

type SegmentedControlProps<Value> = {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { tw } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap rounded-[22px] bg-input`}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? "text" : "textSecondary";
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={tw`grow p-[3px]`}
          >
            <View
              style={tw.style(
                "min-w-10 grow flex-row items-center justify-center gap-1.5 rounded-[19px] px-2",
                isSelected && "bg-raised",
                isSelected && { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.12)" },
              )}
            >
              {segment.renderIcon?.(color)}
              <Text variant="secondary" font="semibold" color={color}>
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
