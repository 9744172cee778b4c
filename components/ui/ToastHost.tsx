import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import Toast from "react-native-toast-message";
import type { ToastType } from "@/hooks/toasts";
import { useTheme } from "@/theme/ThemeProvider";
import { Icon } from "./Icon";
import type { IconStyle } from "./IconCircle";
import { Text } from "./Text";

/** Keeps a toast below the header, so that it never covers Save. */
const HEADER_CLEARANCE = 72;

const TOAST_STYLES: Record<ToastType, IconStyle> = {
  success: { icon: "checkmark-circle", tone: "primary" },
  info: { icon: "information-circle", tone: "stopRotation" },
  error: { icon: "alert-circle", tone: "error" },
};

export function ToastHost(): ReactNode {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();

  function renderToast({ type, text1, isVisible }: { type: string; text1?: string; isVisible: boolean }): ReactNode {
    const { icon, tone } = TOAST_STYLES[type as ToastType];
    return (
      <View
        aria-hidden={!isVisible}
        style={tw.style(
          "mx-4 flex-row items-center gap-2 rounded-3xl border border-border bg-raised py-2.5 pr-4 pl-3",
          {
            boxShadow: "0 6px 20px rgba(0, 0, 0, 0.16)",
          },
        )}
      >
        <Icon name={icon} color={tone} />
        <Text variant="secondary" font="semibold" style={tw`shrink`}>
          {text1}
        </Text>
      </View>
    );
  }

  const toast = (
    <Toast
      topOffset={insets.top + HEADER_CLEARANCE}
      config={{ success: renderToast, info: renderToast, error: renderToast }}
    />
  );
  if (Platform.OS !== "ios") return toast;

  // iOS presents modals above the root view, where they would hide the toast.
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>;
}
