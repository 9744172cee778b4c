import type { FieldMessageProps } from "./FieldMessage";

/** Returns the classes of the rounded box around a field's value, tinted when the field has a message. */
export function getFieldBoxClasses({ error, warning }: FieldMessageProps): string {
  const baseClasses = "flex-row items-center gap-1 rounded-input border px-3";
  if (error) return `${baseClasses} border-error bg-errorSubtle`;
  if (warning) return `${baseClasses} border-warning bg-warningSubtle`;
  return `${baseClasses} border-input bg-input`;
}
