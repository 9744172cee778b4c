import type { ReactNode } from "react";
import { View } from "react-native";
import { DueLabel } from "@/components/incubation/DueLabel";
import { STEP_STYLES } from "@/components/incubation/stepStyles";
import { Card } from "@/components/ui/Card";
import { IconCircle, type IconStyle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { formatDate } from "@/lib/dates/formatDate";
import { getMilestones, getStepLabel } from "@/lib/incubation/milestones";
import type { Incubation } from "@/lib/incubation/schema";
import { useTheme } from "@/theme/ThemeProvider";

const PAST_STYLE: IconStyle = { icon: "checkmark", tone: "primary" };

type TimelineSectionProps = { incubation: Incubation; today: IsoDate };

export function TimelineSection({ incubation, today }: TimelineSectionProps): ReactNode {
  const { tw } = useTheme();
  const milestones = getMilestones(incubation, today);

  /** Renders one half of the line that leads to the milestone at `index`. */
  function renderConnector(index: number): ReactNode {
    const milestone = index > 0 ? milestones[index] : undefined;
    return <View style={tw.style("w-0.5 flex-1", milestone && (milestone.done ? "bg-primary" : "bg-border"))} />;
  }

  return (
    <Section title="Timeline">
      <Card style={tw`py-2`}>
        {milestones.map((milestone, index) => (
          <View key={milestone.kind} accessible role="listitem">
            <Row
              title={getStepLabel(milestone.kind, incubation.method)}
              subtitle={`Day ${milestone.day} · ${formatDate(milestone.date, today)}`}
              emphasis="strong"
              leading={
                <View style={tw`-my-2 items-center self-stretch`}>
                  {renderConnector(index)}
                  <IconCircle
                    {...(milestone.date < today ? PAST_STYLE : STEP_STYLES[milestone.kind])}
                    isFilled={milestone.date === today}
                  />
                  {renderConnector(index + 1)}
                </View>
              }
              trailing={incubation.status === "active" && <DueLabel step={milestone} today={today} />}
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}
