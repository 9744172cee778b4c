import type { DateTimePickerProps } from "@/contexts/ServicesContext";
import type { ReactNode } from "react";

export function BrowserDateTimePicker({ mode, label, value, colorScheme, onChange }: DateTimePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      required
      min={mode === "date" ? "1900-01-01" : undefined}
      max={mode === "date" ? "2100-12-31" : undefined}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ colorScheme, fontSize: 16, marginBottom: 12, padding: 12 }}
    />
  );
}
