import type { ReactNode } from "react";
import { View } from "react-native";
import { ChipList } from "@/components/ui/ChipList";
import { Row } from "@/components/ui/Row";
import { useFontScale } from "@/hooks/useFontScale";
import { useTheme } from "@/theme/ThemeProvider";
import { FieldMessage } from "./FieldMessage";
import { getFieldBoxClasses } from "./fieldStyle";
import { InputBox } from "./InputBox";

const MIN_INPUT_WIDTH = 126;
/** A longer value moves the input below its label, at full width. */
const MAX_INLINE_LENGTH = 16;
const MAX_SUGGESTION_COUNT = 20;

type NameFieldProps = {
  label: string;
  placeholder: string;
  suggestions: string[];
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

/** A text field with earlier values offered as chips. */
export function NameField({ label, suggestions, error, ...inputProps }: NameFieldProps): ReactNode {
  const { tw } = useTheme();
  const minWidth = MIN_INPUT_WIDTH * useFontScale();

  const input = (
    <InputBox
      aria-label={label}
      accessibilityHint={error}
      font={inputProps.value === "" ? "regular" : "semibold"}
      autoCorrect={false}
      boxStyle={tw.style(
        getFieldBoxClasses({ error }),
        inputProps.value.length > MAX_INLINE_LENGTH ? "w-full" : "w-[55%]",
        { minWidth },
      )}
      {...inputProps}
    />
  );

  return (
    <View>
      <Row title={label} trailing={input} hasControl />
      <FieldMessage error={error} />
      {suggestions.length > 0 && (
        <View style={tw`-mt-1 pb-1.5`}>
          <ChipList
            labels={suggestions.slice(0, MAX_SUGGESTION_COUNT)}
            selectedLabel={inputProps.value}
            onSelect={inputProps.onChangeText}
          />
        </View>
      )}
    </View>
  );
}
