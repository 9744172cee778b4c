import type { ReactNode, Ref } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useTheme } from "@/theme/ThemeProvider";

/** The space between the keyboard and the focused input, which leaves room for the input's error or chips. */
const KEYBOARD_OFFSET = 72;

type ScrollScreenProps = { scrollRef?: Ref<KeyboardAwareScrollViewRef>; contentRef?: Ref<View>; children: ReactNode };

/** A scrolling column with the screen margins, clear of the keyboard and the system's bottom bar. */
export function ScrollScreen({ scrollRef, contentRef, children }: ScrollScreenProps): ReactNode {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={tw`flex-1 bg-background`}
    >
      <View ref={contentRef} collapsable={false} style={[tw`gap-3 px-4`, { paddingBottom: bottomInset + 24 }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
