import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Platform } from "react-native";
import type { DateTimePickerProps } from "@/contexts/ServicesContext";
import { getLocalDate, getLocalInstant, getLocalTime } from "@/lib/dates/calendarDate";

/** A date without a clock change, so that every time of day exists on it. */
const TIME_MODE_DATE = "2025-01-15";

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === "android" ? <AndroidDialog {...props} /> : <InlinePicker {...props} />;
}

function InlinePicker(props: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      value={getPickerInstant(props)}
      mode={props.mode}
      display={props.mode === "date" ? "inline" : "spinner"}
      accessibilityLabel={props.label}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, instant) => props.onChange(readPickedValue(props.mode, instant))}
    />
  );
}

// The library's Android component reopens its dialog whenever a callback changes identity, so this opens it once.
function AndroidDialog(props: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      value: getPickerInstant(props),
      mode: props.mode,
      onValueChange: (_event, instant) => {
        props.onClose();
        props.onChange(readPickedValue(props.mode, instant));
      },
      onDismiss: props.onClose,
      onError: props.onClose,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

/** Converts `value` to a local instant. A date uses noon, which no clock change can move to another day. */
function getPickerInstant({ mode, value }: DateTimePickerProps): Date {
  return mode === "date" ? getLocalInstant(value, "12:00") : getLocalInstant(TIME_MODE_DATE, value);
}

function readPickedValue(mode: DateTimePickerProps["mode"], instant: Date): string {
  return mode === "date" ? getLocalDate(instant) : getLocalTime(instant);
}
