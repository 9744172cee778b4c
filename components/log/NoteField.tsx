import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { FieldMessage } from "@/components/form/FieldMessage";
import { Card } from "@/components/ui/Card";
import { TextInput } from "@/components/ui/TextInput";
import { useTextField } from "@/hooks/useTextField";
import { useTheme } from "@/theme/ThemeProvider";

type NoteFieldProps = { autoFocus?: boolean };

export function NoteField({ autoFocus }: NoteFieldProps): ReactNode {
  const { tw } = useTheme();
  const { error, ...inputProps } = useTextField(useFormContext<{ note: string }>().control, "note");

  return (
    <Card style={tw.style("py-0", error && "border-error")}>
      <TextInput
        aria-label="Note"
        placeholder="Add a note"
        multiline
        textAlignVertical="top"
        autoFocus={autoFocus}
        style={tw`min-h-28 py-4`}
        {...inputProps}
      />
      <FieldMessage error={error} />
    </Card>
  );
}
