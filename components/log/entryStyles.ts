import type { IconStyle } from "@/components/ui/IconCircle";
import type { LogEntry } from "@/lib/log/entries";

export const ENTRY_STYLES: Record<LogEntry["kind"], IconStyle> = {
  candling: { icon: "flashlight", tone: "warning" },
  weighing: { icon: "scale", tone: "primary" },
  note: { icon: "create", tone: "stopRotation" },
};
