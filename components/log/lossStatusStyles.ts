import type { IconStyle } from "@/components/ui/IconCircle";
import type { LossStatus } from "@/lib/log/weightLoss";

export const LOSS_STATUS_STYLES: Record<LossStatus, IconStyle & { label: string }> = {
  tooEarly: { label: "Too early to tell", icon: "hourglass", tone: "stopRotation" },
  implausible: { label: "Check the weights", icon: "warning", tone: "warning" },
  tooSlow: { label: "Too slow", icon: "arrow-down-circle", tone: "warning" },
  onTrack: { label: "On track", icon: "checkmark-circle", tone: "primary" },
  tooFast: { label: "Too fast", icon: "arrow-up-circle", tone: "warning" },
};
