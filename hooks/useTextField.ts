import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";

type TextFieldProps = { value: string; error?: string; onChangeText: (text: string) => void; onBlur: () => void };

/** Returns the props that bind a text input or a stepper to the form field `name`. */
export function useTextField<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPathByValue<Values, string>,
): TextFieldProps {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, error: fieldState.error?.message, onChangeText: field.onChange, onBlur: field.onBlur };
}
