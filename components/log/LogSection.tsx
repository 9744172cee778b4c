import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { IconCircle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { formatPercentage } from "@/lib/incubation/rates";
import type { Incubation } from "@/lib/incubation/schema";
import { analyzeWeightLoss } from "@/lib/log/weightLoss";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { AddEntryButtons } from "./AddEntryButtons";
import { LogEntryRow } from "./LogEntryRow";
import { LOSS_STATUS_STYLES } from "./lossStatusStyles";

const RECENT_ENTRY_COUNT = 3;

type LogSectionProps = { incubation: Incubation; today: IsoDate };

export function LogSection({ incubation, today }: LogSectionProps): ReactNode {
  const navigation = useRootNavigation();
  const { id: incubationId, log, status, setDate } = incubation;
  if (status === "archived" && log.length === 0) return null;

  const { points, projection, status: lossStatus } = analyzeWeightLoss(incubation);
  const { label: lossLabel, tone } = LOSS_STATUS_STYLES[lossStatus];
  const seeAllButton = (
    <Button variant="plain" label="See all" onPress={() => navigation.navigate("Log", { incubationId })} />
  );

  return (
    <Section title="Log" action={log.length > RECENT_ENTRY_COUNT && seeAllButton}>
      {setDate > today ? (
        <Footnote>You can log candlings, weights and notes once the eggs are set.</Footnote>
      ) : (
        <AddEntryButtons incubation={incubation} />
      )}
      {points.length > 0 && (
        <RowGroup>
          <Row
            title="Weight loss"
            subtitle={projection ? `${lossLabel} · ${formatPercentage(projection.loss)} by hatch` : lossLabel}
            emphasis="strong"
            leading={<IconCircle icon="trending-down" tone={tone} isFilled />}
            onPress={() => navigation.navigate("WeightLoss", { incubationId })}
          />
        </RowGroup>
      )}
      {log.length > 0 && (
        <RowGroup>
          {log
            .slice(-RECENT_ENTRY_COUNT)
            .reverse()
            .map((entry) => (
              <LogEntryRow key={entry.id} incubation={incubation} entry={entry} today={today} />
            ))}
        </RowGroup>
      )}
    </Section>
  );
}
