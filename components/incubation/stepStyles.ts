import type { IconStyle } from "@/components/ui/IconCircle";
import type { StepKind } from "@/lib/incubation/milestones";

export const STEP_STYLES: Record<StepKind, IconStyle> = {
  set: { icon: "play", tone: "primary" },
  candle: { icon: "flashlight", tone: "warning" },
  stopRotation: { icon: "lock-closed", tone: "stopRotation" },
  pip: { icon: "flash", tone: "pip" },
  hatch: { icon: "egg", tone: "primary" },
};
