import { selectionAsync } from "expo-haptics";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { RowLabel } from "@/components/ui/RowLabel";
import { Touchable } from "@/components/ui/Touchable";
import { useFontScale } from "@/hooks/useFontScale";
import { parseWholeNumber } from "@/lib/text/parseNumber";
import { useTheme } from "@/theme/ThemeProvider";
import { FieldMessage } from "./FieldMessage";
import { InputBox } from "./InputBox";

const INPUT_WIDTH = 56;

type StepperProps = {
  label: string;
  description?: string;
  /** Whether the count may be empty. Stepping down from 0 then clears it. */
  isOptional?: boolean;
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  /** Receives stepped values in place of `onChangeText`. */
  onStep?: (text: string) => void;
  onBlur: () => void;
};

export function Stepper({
  label,
  description,
  isOptional,
  value,
  error,
  onChangeText,
  onStep,
  onBlur,
}: StepperProps): ReactNode {
  const { tw } = useTheme();
  const width = INPUT_WIDTH * useFontScale();
  // Several taps can arrive before the next render, and each must start from the result of the previous one.
  const latestValueRef = useRef(value);
  useLayoutEffect(() => {
    latestValueRef.current = value;
  }, [value]);

  function stepValue(delta: 1 | -1): void {
    const count = (parseWholeNumber(latestValueRef.current) ?? 0) + delta;
    if (count < 0 && !isOptional) return;
    latestValueRef.current = count < 0 ? "" : String(count);
    selectionAsync();
    (onStep ?? onChangeText)(latestValueRef.current);
  }

  const buttonStyle = tw`items-center justify-center rounded-full bg-input`;
  return (
    <View>
      <View style={tw`flex-row flex-wrap items-center justify-end gap-x-2 py-2`}>
        <RowLabel
          title={label}
          subtitle={description}
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          accessibilityHint={description}
          aria-valuetext={value || "Not recorded"}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) => stepValue(nativeEvent.actionName === "increment" ? 1 : -1)}
        />
        <View style={tw`flex-row items-center gap-0.5`}>
          <Touchable aria-label={`Decrease ${label}`} onPress={() => stepValue(-1)} style={buttonStyle}>
            <Icon name="remove" />
          </Touchable>
          <InputBox
            aria-label={`${label} count`}
            accessibilityHint={error}
            variant="figure"
            placeholder="—"
            value={value}
            onChangeText={onChangeText}
            onBlur={onBlur}
            keyboardType="number-pad"
            boxStyle={tw.style("rounded-input", error && "bg-errorSubtle", { width })}
            style={tw.style("text-center", error && "text-error")}
          />
          <Touchable aria-label={`Increase ${label}`} onPress={() => stepValue(1)} style={buttonStyle}>
            <Icon name="add" />
          </Touchable>
        </View>
      </View>
      <FieldMessage error={error} />
    </View>
  );
}
