import type { ReactNode } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Section } from "@/components/ui/Section";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { getTargetStage } from "@/lib/incubation/phase";
import type { Incubation } from "@/lib/incubation/schema";
import { STAGES, TARGET_NOTES } from "@/lib/incubation/stages";
import { useTheme } from "@/theme/ThemeProvider";
import { TargetCard } from "./TargetCard";

type TargetsSectionProps = { incubation: Incubation; today: IsoDate };

export function TargetsSection({ incubation, today }: TargetsSectionProps): ReactNode {
  const { tw } = useTheme();
  const isBroody = incubation.method === "broody";
  const currentStageName = incubation.status === "active" && !isBroody ? getTargetStage(incubation, today) : null;

  return (
    <Section title="Targets">
      <View style={tw`flex-row flex-wrap gap-3`}>
        {STAGES.map((stage) => (
          <TargetCard
            key={stage.name}
            label={stage.label}
            temperatureF={incubation[stage.temperatureField]}
            humidity={incubation[stage.humidityField]}
            isCurrent={stage.name === currentStageName}
          />
        ))}
      </View>
      {isBroody && <Footnote>{TARGET_NOTES.broody}</Footnote>}
    </Section>
  );
}
