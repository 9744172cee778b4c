import { useActionSheet } from "@expo/react-native-action-sheet";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "@/theme/ThemeProvider";
import { FONT_FAMILIES } from "@/theme/typography";

export type MenuAction = { label: string; isDestructive?: boolean; onSelect: () => void };
type ActionMenu = { title?: string; message?: string; actions: MenuAction[]; cancelLabel?: string };

/** Returns a function that shows a themed action sheet, with a cancel option after `actions`. */
export function useActionMenu(): (menu: ActionMenu) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { tw, colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedAction, setSelectedAction] = useState<MenuAction>();

  // On Android the library calls back before its sheet has unmounted, and drops a second sheet opened at that point.
  useEffect(() => {
    selectedAction?.onSelect();
  }, [selectedAction]);

  return ({ title, message, actions, cancelLabel = "Cancel" }) => {
    // Android draws the sheet in the app's window, where the keyboard would cover it.
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        title,
        message,
        options: [...actions.map((action) => action.label), cancelLabel],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? [index] : [])),
        userInterfaceStyle: scheme,
        destructiveColor: colors.error,
        containerStyle: tw.style("rounded-t-card bg-surface px-1", { paddingBottom: insets.bottom + 8 }),
        textStyle: { color: colors.text, fontFamily: FONT_FAMILIES.semibold },
        titleTextStyle: { color: colors.text, fontFamily: FONT_FAMILIES.bold, fontSize: 20 },
        messageTextStyle: { color: colors.textSecondary, fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
      },
      (index) => {
        const action = index === undefined ? undefined : actions[index];
        // A copy, so that selecting the same action again runs the effect again.
        if (action) setSelectedAction({ ...action });
      },
    );
  };
}
