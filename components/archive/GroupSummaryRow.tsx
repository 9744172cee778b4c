import type { ReactNode } from "react";
import { View } from "react-native";
import { EggTile } from "@/components/egg/EggTile";
import { Row } from "@/components/ui/Row";
import { RowValue } from "@/components/ui/RowValue";
import type { GroupSummary } from "@/lib/archive/summary";
import { formatPercentage } from "@/lib/incubation/rates";
import { formatCount } from "@/lib/text/formatCount";

type GroupSummaryRowProps = { summary: GroupSummary; showsEgg: boolean };

export function GroupSummaryRow({ summary, showsEgg }: GroupSummaryRowProps): ReactNode {
  const { name, latestRun, runCount, rates } = summary;

  return (
    <View accessible role="listitem">
      <Row
        title={name}
        subtitle={`${formatPercentage(rates.fertile)} fertile\n${formatPercentage(rates.hatchOfFertile)} hatch of fertile`}
        emphasis="strong"
        leading={showsEgg && <EggTile varietyId={latestRun.varietyId} />}
        trailing={<RowValue value={formatPercentage(rates.hatchOfSet)} detail={formatCount(runCount, "run")} />}
      />
    </View>
  );
}
