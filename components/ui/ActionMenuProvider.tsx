import { ActionSheetProvider, type ActionSheetProviderRef } from "@expo/react-native-action-sheet";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionMenuContext, type ActionMenu, type MenuAction } from "@/contexts/ActionMenuContext";
import { useTheme } from "@/theme/ThemeProvider";
import { FONT_FAMILIES } from "@/theme/typography";

type ActionMenuProviderProps = { children: ReactNode };

export function ActionMenuProvider({ children }: ActionMenuProviderProps): ReactNode {
  const { tw, colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<ActionSheetProviderRef>(null);
  const [selectedAction, setSelectedAction] = useState<MenuAction>();

  // On Android the library calls back before its sheet has unmounted, and drops a second sheet opened at that point.
  useEffect(() => {
    selectedAction?.onSelect();
  }, [selectedAction]);

  function showActionMenu({ title, message, actions, cancelLabel = "Cancel" }: ActionMenu): void {
    Keyboard.dismiss();
    sheetRef.current?.showActionSheetWithOptions(
      {
        title,
        message,
        options: [...actions.map((action) => action.label), cancelLabel],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? [index] : [])),
        useModal: true,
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
  }

  // The library's provider is a sibling: as a parent it changes its wrapper view whenever a sheet opens or closes,
  // which on Android detaches and reattaches every native screen.
  return (
    <ActionMenuContext value={showActionMenu}>
      {children}
      <View style={tw`absolute`}>
        <ActionSheetProvider ref={sheetRef}>
          <View />
        </ActionSheetProvider>
      </View>
    </ActionMenuContext>
  );
}
