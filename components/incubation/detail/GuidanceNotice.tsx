import type { ReactNode } from "react";
import { STEP_STYLES } from "@/components/incubation/stepStyles";
import { Notice, type NoticeAction } from "@/components/ui/Notice";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { getGuidance } from "@/lib/incubation/guidance";
import type { Incubation } from "@/lib/incubation/schema";
import { getCandlings } from "@/lib/log/entries";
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
    if (kind === "candle") {
      // Reopens today's entry, because a second entry would count the same eggs twice.
      const entry = getCandlings(incubation.log).findLast(({ date }) => date === today);
      return {
        label: entry ? "Edit today's candling" : "Record what you see",
        onPress: () => navigation.navigate("CandlingForm", { incubationId: incubation.id, entry }),
      };
    }
    const canFinish = kind === "archive" || kind === "late" || (kind === "hatch" && incubation.eggsHatched !== null);
    return canFinish ? { label: "Finish this run", onPress: onFinish } : undefined;
  }

  return <Notice {...GUIDANCE_STYLES[kind]} title={title} message={message} action={getAction()} />;
}
