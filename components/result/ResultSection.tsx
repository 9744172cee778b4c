import type { ReactNode } from "react";
import { View } from "react-native";
import { Footnote } from "@/components/ui/Footnote";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { RowValue } from "@/components/ui/RowValue";
import { Section } from "@/components/ui/Section";
import { StatRow } from "@/components/ui/StatRow";
import { ValueRow } from "@/components/ui/ValueRow";
import { useComparableRuns } from "@/hooks/useIncubationQueries";
import { summarizeRuns } from "@/lib/archive/summary";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { formatDate } from "@/lib/dates/formatDate";
import { calculateRates, formatPercentage, RATE_LABELS } from "@/lib/incubation/rates";
import type { Incubation } from "@/lib/incubation/schema";
import { formatCount, formatOptionalCount } from "@/lib/text/formatCount";

type ResultSectionProps = { incubation: Incubation; today: IsoDate };

/** The counts and rates of an archived run, beside the keeper's average for the same bird. */
export function ResultSection({ incubation, today }: ResultSectionProps): ReactNode {
  const { data: comparableRuns = [] } = useComparableRuns(incubation);
  const rates = calculateRates(incubation);
  const averages = summarizeRuns(comparableRuns).rates;

  return (
    <Section title="Result">
      <RowGroup>
        <StatRow
          stats={[
            { label: "Set", value: formatOptionalCount(incubation.eggsSet) },
            { label: "Fertile", value: formatOptionalCount(incubation.eggsFertile) },
            { label: "Hatched", value: formatOptionalCount(incubation.eggsHatched), color: "primary" },
          ]}
        />
        {RATE_LABELS.map(({ rate, label }) => (
          <View key={rate} accessible role="listitem">
            <Row
              title={label}
              subtitle={averages[rate] === null ? undefined : `Your average ${formatPercentage(averages[rate])}`}
              trailing={<RowValue value={formatPercentage(rates[rate])} />}
            />
          </View>
        ))}
        {incubation.actualHatchDate !== null && (
          <ValueRow label="Hatched on" value={formatDate(incubation.actualHatchDate, today)} />
        )}
      </RowGroup>
      <Footnote>
        {comparableRuns.length > 0 &&
          `Your averages cover ${formatCount(comparableRuns.length, `other ${incubation.varietyName} run`)}. `}
        This run is archived. Unarchive it to make changes.
      </Footnote>
    </Section>
  );
}
