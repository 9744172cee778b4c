import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Footnote } from "@/components/ui/Footnote";
import { Notice } from "@/components/ui/Notice";
import { Overline } from "@/components/ui/Overline";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/useToday";
import { formatPercentage } from "@/lib/incubation/rates";
import type { Incubation } from "@/lib/incubation/schema";
import { formatPercentRange } from "@/lib/incubation/stages";
import { formatWeight } from "@/lib/log/weight";
import { analyzeWeightLoss, getWeightAdvice } from "@/lib/log/weightLoss";
import { usePreferences } from "@/stores/preferencesStore";
import { useTheme } from "@/theme/ThemeProvider";
import { LOSS_STATUS_STYLES } from "./lossStatusStyles";
import { WeighingRow } from "./WeighingRow";
import { WeightChart } from "./WeightChart";

type WeightLossReportProps = { incubation: Incubation };

/** Requires at least one weighing. */
export function WeightLossReport({ incubation }: WeightLossReportProps): ReactNode {
  const { tw } = useTheme();
  const today = useToday();
  const unit = usePreferences((preferences) => preferences.weightUnit);
  const weightLoss = analyzeWeightLoss(incubation);
  const { points, target, startGrams, projection, status } = weightLoss;
  const statusStyle = LOSS_STATUS_STYLES[status];

  return (
    <ScrollScreen>
      <Card>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
          <Overline>Projected by hatch</Overline>
          <Badge {...statusStyle} />
        </View>
        <Text variant="title">{formatPercentage(projection?.loss ?? null)}</Text>
        <Text variant="secondary" color="textSecondary" style={tw`mb-3`}>
          Target {formatPercentRange(target)}
        </Text>
        <WeightChart weightLoss={weightLoss} periodDays={incubation.periodDays} unit={unit} />
      </Card>
      <Notice icon="water" tone={statusStyle.tone} message={getWeightAdvice(incubation, status, today)} />
      <Section title="Weighings">
        <RowGroup>
          {[...points].reverse().map((point) => (
            <WeighingRow
              key={point.weighing.id}
              incubation={incubation}
              point={point}
              startGrams={startGrams}
              unit={unit}
            />
          ))}
        </RowGroup>
        {startGrams !== null && points[0]?.day !== 0 && (
          <Footnote>
            The starting weight, {formatWeight(startGrams, unit)} an egg, is estimated from these weighings.
          </Footnote>
        )}
      </Section>
    </ScrollScreen>
  );
}
