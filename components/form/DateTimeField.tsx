import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { RoundButton } from "@/components/ui/RoundButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useServices, type DateTimePickerProps } from "@/contexts/ServicesContext";
import { useToday } from "@/hooks/useToday";
import { formatDate, formatTime } from "@/lib/dates/formatDate";
import { useTheme } from "@/theme/ThemeProvider";
import { FieldMessage, type FieldMessageProps } from "./FieldMessage";
import { getFieldBoxClasses } from "./fieldStyle";

type DateTimeFieldProps = FieldMessageProps &
  Pick<DateTimePickerProps, "mode" | "label" | "value" | "onChange"> & {
    description?: string;
    leading?: ReactNode;
    /** Adds a button that removes the value, in place of `leading`. */
    onRemove?: () => void;
  };

export function DateTimeField(props: DateTimeFieldProps): ReactNode {
  const { mode, label, description, leading, value, error, warning, onChange, onRemove } = props;
  const { tw, colors, scheme } = useTheme();
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const text = mode === "date" ? formatDate(value, today) : formatTime(value);

  function handlePress(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  const button = (
    <Touchable
      aria-label={`${label}: ${text}`}
      aria-expanded={isOpen}
      onPress={handlePress}
      style={tw.style(getFieldBoxClasses({ error, warning }))}
    >
      <Text font="semibold" color={isOpen ? "primary" : "text"}>
        {text}
      </Text>
    </Touchable>
  );

  const removeButton = onRemove && (
    <View style={tw`-mx-3`}>
      <RoundButton icon="remove-circle-outline" color="textSecondary" label={`Remove ${label}`} onPress={onRemove} />
    </View>
  );

  return (
    <View>
      <Row title={label} subtitle={description} leading={removeButton ?? leading} trailing={button} hasControl />
      <FieldMessage error={error} warning={warning} />
      {isOpen && (
        <View style={tw`-mx-4 items-center`}>
          <DateTimePicker
            mode={mode}
            label={`${label} picker`}
            value={value}
            colorScheme={scheme}
            accentColor={colors.primary}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        </View>
      )}
    </View>
  );
}
