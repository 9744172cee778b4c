import { usePreventRemove } from "@react-navigation/native";
import { useRef, type ReactNode } from "react";
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/Button";
import { HeaderButton } from "@/components/ui/HeaderButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useActionMenu } from "@/contexts/ActionMenuContext";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { ThemeProvider, useTheme } from "@/theme/ThemeProvider";
import { FormScrollView } from "./FormScrollView";

type FormScreenProps<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  title: string;
  submitLabel?: string;
  /** Writes valid values and closes the screen. If it rejects, the form stays open; the mutation reports the error. */
  onSubmit: (values: Values) => Promise<void>;
  /** Deletes the edited entry and closes the screen. With it, the form ends in a Delete button. */
  onDelete?: () => Promise<void>;
  children: ReactNode;
};

/** A modal form: Cancel and Save in the header, one submission at a time, and a confirmation before discarding. */
export function FormScreen<Values extends FieldValues>({
  form,
  title,
  submitLabel = "Save",
  onSubmit,
  onDelete,
  children,
}: FormScreenProps<Values>): ReactNode {
  const { scheme } = useTheme();
  const navigation = useRootNavigation();
  const showActionMenu = useActionMenu();
  const { isDirty, submitCount } = useFormState({ control: form.control });
  // A ref, because a second tap can arrive before a render. It stays true while the screen closes.
  const isWritingRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const closeScreen = (): void => navigation.dispatch(data.action);
    if (isWritingRef.current) return closeScreen();
    showActionMenu({
      title: "Discard your changes?",
      actions: [{ label: "Discard changes", isDestructive: true, onSelect: closeScreen }],
      cancelLabel: "Keep editing",
    });
  });

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    try {
      await write();
    } catch {
      isWritingRef.current = false;
    }
  }

  function handleSubmitPress(): void {
    Keyboard.dismiss();
    form.handleSubmit((values) => runWrite(() => onSubmit(values)))();
  }

  function confirmDeletion(deleteEntry: () => Promise<void>): void {
    showActionMenu({
      title: "Delete this entry?",
      actions: [{ label: "Delete", isDestructive: true, onSelect: () => runWrite(deleteEntry) }],
    });
  }

  // The header renders outside this screen's tree, so it needs its own provider when the screen overrides the scheme.
  return (
    <FormProvider {...form}>
      <ScreenHeader
        title={title}
        left={
          <ThemeProvider scheme={scheme}>
            <HeaderButton label="Cancel" variant="cancel" onPress={navigation.goBack} />
          </ThemeProvider>
        }
        right={
          <ThemeProvider scheme={scheme}>
            <HeaderButton label={submitLabel} variant="confirm" onPress={handleSubmitPress} />
          </ThemeProvider>
        }
      />
      <FormScrollView submitCount={submitCount}>
        {children}
        {onDelete && <Button variant="destructive" label="Delete entry" onPress={() => confirmDeletion(onDelete)} />}
      </FormScrollView>
    </FormProvider>
  );
}
