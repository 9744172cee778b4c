import { useRef, type ReactNode } from "react";
import { Pressable, View, type TextInput as NativeTextInput } from "react-native";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import { useFontScale } from "@/hooks/useFontScale";
import { useTheme } from "@/theme/ThemeProvider";
import { FieldMessage, type FieldMessageProps } from "./FieldMessage";
import { getFieldBoxClasses } from "./fieldStyle";

const BOX_WIDTH = 88;
const WIDE_BOX_WIDTH = 124;

type NumberFieldProps = FieldMessageProps & {
  label: string;
  description?: string;
  leading?: ReactNode;
  prefix?: string;
  suffix?: string;
  isDecimal?: boolean;
  isWide?: boolean;
  autoFocus?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
};

export function NumberField(props: NumberFieldProps): ReactNode {
  const { label, description, leading, prefix, suffix, isDecimal, isWide, error, warning, ...inputProps } = props;
  const { tw } = useTheme();
  const inputRef = useRef<NativeTextInput>(null);
  const width = (isWide ? WIDE_BOX_WIDTH : BOX_WIDTH) * useFontScale();

  const box = (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={tw.style(getFieldBoxClasses({ error, warning }), { width })}
    >
      {prefix !== undefined && (
        <Text color="textSecondary" aria-hidden>
          {prefix}
        </Text>
      )}
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? prefix ?? suffix}
        font="semibold"
        keyboardType={isDecimal ? "decimal-pad" : "number-pad"}
        // iOS number pads have no return key; with this, React Native adds a Done button above them.
        returnKeyType="done"
        selectTextOnFocus
        style={tw`flex-1 text-right`}
        {...inputProps}
      />
      {suffix !== undefined && (
        <Text color="textSecondary" aria-hidden>
          {suffix}
        </Text>
      )}
    </Pressable>
  );

  return (
    <View>
      <Row title={label} subtitle={description} leading={leading} trailing={box} hasControl />
      <FieldMessage error={error} warning={warning} />
    </View>
  );
}
