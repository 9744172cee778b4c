import type { ReactNode } from "react";
import { ScheduleSection } from "@/components/catalog/ScheduleSection";
import { StageRangesSection } from "@/components/catalog/StageRangesSection";
import { TaxonomySection } from "@/components/catalog/TaxonomySection";
import { VarietySummary } from "@/components/catalog/VarietySummary";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useStartIncubation } from "@/hooks/useStartIncubation";
import { getVariety } from "@/lib/catalog/catalog";
import type { Variety } from "@/lib/catalog/variety";
import { STAGES, TARGET_NOTES } from "@/lib/incubation/stages";
import type { ScreenProps } from "@/navigation/routes";

const SETTINGS_BASIS_NOTES: Record<Variety["settingsBasis"], string> = {
  species: "These settings were published for this bird.",
  group: "These settings are typical of this bird's group, and weren't published for the bird itself.",
};

export function VarietyDetailScreen({ navigation, route }: ScreenProps<"VarietyDetail">): ReactNode {
  const { varietyId } = route.params;
  const variety = getVariety(varietyId);
  const startIncubation = useStartIncubation();

  return (
    <ScrollScreen>
      <VarietySummary variety={variety} />
      <Button label="Start incubation" onPress={() => startIncubation({ varietyId })} />
      <ScheduleSection variety={variety} />
      {STAGES.map((stage) => (
        <StageRangesSection key={stage.name} variety={variety} stage={stage} />
      ))}
      <Footnote>
        {SETTINGS_BASIS_NOTES[variety.settingsBasis]} {TARGET_NOTES.incubator}
      </Footnote>
      <RowGroup>
        <Row
          title="Sources"
          subtitle="Where these figures come from"
          emphasis="action"
          onPress={() => navigation.navigate("Sources", { varietyId })}
        />
      </RowGroup>
      <TaxonomySection variety={variety} />
    </ScrollScreen>
  );
}
