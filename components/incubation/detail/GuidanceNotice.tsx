import type { ReactNode } from "react";
import { STEP_STYLES } from "@/components/incubation/stepStyles";
import { Notice, type NoticeAction } from "@/components/ui/Notice";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { getGuidance } from "@/lib/incubation/guidance";
import type { Incubation } from "@/lib/incubation/schema";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { usePreferences } from "@/stores/preferencesStore";

const GUIDANCE_STYLES = {
  ...STEP_STYLES,
  turning: { icon: "sync", tone: "primary" },
  late: { icon: "hourglass", tone: "warning" },
  archive: { icon: "archive", tone: "primary" },
} as const;

type GuidanceNoticeProps = { incubation: Incubation; today: IsoDate; onFinish: () => void };

export function GuidanceNotice({ incubation, today, onFinish }: GuidanceNoticeProps): ReactNode {
  const navigation = useRootNavigation();
  const unit = usePreferences((preferences) => preferences.primaryUnit);
  const { kind, title, message } = getGuidance(incubation, today, unit);

  function getAction(): NoticeAction | undefined {
    if (kind === "candle")
      return {
        label: "Record what you see",
        onPress: () => navigation.navigate("CandlingForm", { incubationId: incubation.id }),
      };
    const hasResult = (kind === "hatch" || kind === "late") && incubation.eggsHatched !== null;
    if (kind === "archive" || hasResult) return { label: "Finish this run", onPress: onFinish };
    return undefined;
  }

  return <Notice {...GUIDANCE_STYLES[kind]} title={title} message={message} action={getAction()} />;
}
