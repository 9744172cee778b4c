import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Overline } from "@/components/ui/Overline";
import { StatRow } from "@/components/ui/StatRow";
import { Text } from "@/components/ui/Text";
import { describeExcludedRuns, summarizeRuns } from "@/lib/archive/summary";
import { formatPercentage } from "@/lib/incubation/rates";
import type { Incubation } from "@/lib/incubation/schema";
import { useTheme } from "@/theme/ThemeProvider";
import { HatchRateChart } from "./HatchRateChart";

type ArchiveSummaryCardProps = { runs: Incubation[] };

export function ArchiveSummaryCard({ runs }: ArchiveSummaryCardProps): ReactNode {
  const { tw } = useTheme();
  const { totals, rates } = summarizeRuns(runs);
  const exclusionNote = describeExcludedRuns(runs);

  function renderRate(rate: number | null, label: string): ReactNode {
    return (
      <Text variant="secondary" color="textSecondary">
        <Text variant="secondary" font="bold">
          {formatPercentage(rate)}
        </Text>{" "}
        {label}
      </Text>
    );
  }

  return (
    <Card style={tw`pb-1`}>
      <View style={tw`mb-3 flex-row flex-wrap justify-between gap-x-2`}>
        <View accessible aria-label={`Hatch of set: ${formatPercentage(rates.hatchOfSet)}`}>
          <Overline>Hatch of set</Overline>
          <Text variant="title">{formatPercentage(rates.hatchOfSet)}</Text>
        </View>
        <View style={tw`grow items-end`}>
          {renderRate(rates.fertile, "fertile")}
          {renderRate(rates.hatchOfFertile, "hatch of fertile")}
        </View>
      </View>
      {rates.hatchOfSet !== null && <HatchRateChart runs={runs} averageRate={rates.hatchOfSet} />}
      <View style={tw`mt-1 border-t border-border`}>
        <StatRow
          stats={[
            { label: "Set", value: totals.eggsSet.toLocaleString() },
            { label: "Fertile", value: totals.eggsFertile.toLocaleString() },
            { label: "Hatched", value: totals.eggsHatched.toLocaleString() },
          ]}
        />
      </View>
      {exclusionNote !== null && (
        <Text variant="caption" color="textSecondary" style={tw`pb-3 text-center`}>
          {exclusionNote}
        </Text>
      )}
    </Card>
  );
}
