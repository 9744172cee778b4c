import type { ReactNode } from "react";
import { View } from "react-native";
import { STEP_STYLES } from "@/components/incubation/stepStyles";
import { Card } from "@/components/ui/Card";
import { IconCircle } from "@/components/ui/IconCircle";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useFontScale } from "@/hooks/useFontScale";
import type { Variety } from "@/lib/catalog/variety";
import { getStepLabel, MILESTONE_KINDS, OFFSET_FIELD_BY_KIND } from "@/lib/incubation/milestones";
import { useTheme } from "@/theme/ThemeProvider";

const MIN_COLUMN_WIDTH = 64;

type ScheduleSectionProps = { variety: Variety };

export function ScheduleSection({ variety }: ScheduleSectionProps): ReactNode {
  const { tw } = useTheme();
  const minWidth = MIN_COLUMN_WIDTH * useFontScale();

  return (
    <Section title="Schedule">
      <Card style={tw`flex-row flex-wrap gap-y-3 px-2`}>
        {MILESTONE_KINDS.map((kind) => (
          <View key={kind} accessible style={[tw`flex-1 items-center`, { minWidth }]}>
            <IconCircle {...STEP_STYLES[kind]} size={36} />
            <Text font="semibold" style={tw`mt-1.5`}>
              Day {variety[OFFSET_FIELD_BY_KIND[kind]]}
            </Text>
            <Text variant="caption" color="textSecondary" style={tw`text-center`}>
              {getStepLabel(kind, "incubator")}
            </Text>
          </View>
        ))}
      </Card>
      {variety.periodBasis === "wildNest" && (
        <Notice
          icon="leaf"
          tone="warning"
          title="Measured at wild nests"
          message="Eggs may hatch sooner in an incubator, so turning stops ahead of the shortest published period."
        />
      )}
    </Section>
  );
}
