import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "@/components/ui/Row";
import { useFontScale } from "@/hooks/useFontScale";
import { useTheme } from "@/theme/ThemeProvider";
import { FieldMessage, type FieldMessageProps } from "./FieldMessage";
import { getFieldBoxClasses } from "./fieldStyle";
import { InputBox } from "./InputBox";

const BOX_WIDTH = 92;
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
  const { label, description, leading, isDecimal, isWide, error, warning, ...inputProps } = props;
  const { tw } = useTheme();
  const width = (isWide ? WIDE_BOX_WIDTH : BOX_WIDTH) * useFontScale();

  const input = (
    <InputBox
      aria-label={label}
      accessibilityHint={error ?? inputProps.prefix ?? inputProps.suffix}
      font="semibold"
      keyboardType={isDecimal ? "decimal-pad" : "number-pad"}
      boxStyle={tw.style(getFieldBoxClasses({ error, warning }), { width })}
      {...inputProps}
    />
  );

  return (
    <View>
      <Row title={label} subtitle={description} leading={leading} trailing={input} hasControl />
      <FieldMessage error={error} warning={warning} />
    </View>
  );
}
