import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const VISIBILITY_MS = { success: 2500, info: 4000, error: 7000 };

export type ToastType = keyof typeof VISIBILITY_MS;

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showWriteErrorToast(): void {
  showToast("error", "Couldn't save. Check that your phone has free space, then try again.");
}
