import type { ReactNode } from "react";
import { SharedIncubatorNotice } from "@/components/incubation/SharedIncubatorNotice";
import { LogSection } from "@/components/log/LogSection";
import { ReminderBanner } from "@/components/reminders/ReminderBanner";
import { LossesSection } from "@/components/result/LossesSection";
import { ResultSection } from "@/components/result/ResultSection";
import { Footnote } from "@/components/ui/Footnote";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { useIncubationActions } from "@/hooks/useIncubationActions";
import { useToday } from "@/hooks/useToday";
import { getHatchDate } from "@/lib/incubation/milestones";
import type { Incubation } from "@/lib/incubation/schema";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { DetailHeader } from "./DetailHeader";
import { EggCountsPanel } from "./EggCountsPanel";
import { GuidanceNotice } from "./GuidanceNotice";
import { IncubationSummary } from "./IncubationSummary";
import { TargetsSection } from "./TargetsSection";
import { TimelineSection } from "./TimelineSection";

type IncubationDetailProps = { incubation: Incubation };

export function IncubationDetail({ incubation }: IncubationDetailProps): ReactNode {
  const navigation = useRootNavigation();
  const today = useToday();
  const { finishIncubation, getMenuActions } = useIncubationActions(navigation.goBack);
  const isActive = incubation.status === "active";

  // From hatch day on, counting chicks is the main task, so the counts come first.
  const isHatchDue = today >= getHatchDate(incubation);
  const eggsSection = isActive && (
    <Section title="Eggs">
      <EggCountsPanel incubation={incubation} today={today} />
    </Section>
  );

  // The key scrolls back to the top when the run is archived, which is where its result appears.
  return (
    <ScrollScreen key={incubation.status}>
      <DetailHeader incubation={incubation} actions={getMenuActions(incubation)} />
      <IncubationSummary incubation={incubation} today={today} />
      {isActive ? (
        <>
          <GuidanceNotice incubation={incubation} today={today} onFinish={() => finishIncubation(incubation.id)} />
          <ReminderBanner />
          <SharedIncubatorNotice incubation={incubation} today={today} />
        </>
      ) : (
        <>
          <ResultSection incubation={incubation} today={today} />
          <LossesSection incubation={incubation} />
        </>
      )}
      {isHatchDue && eggsSection}
      <TargetsSection incubation={incubation} today={today} />
      <TimelineSection incubation={incubation} today={today} />
      {!isHatchDue && eggsSection}
      {incubation.eggSource !== "" && <Footnote>Egg source: {incubation.eggSource}</Footnote>}
      <LogSection incubation={incubation} today={today} />
    </ScrollScreen>
  );
}
