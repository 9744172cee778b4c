import type { ReactNode } from "react";
import { Stepper } from "@/components/form/Stepper";
import { RowGroup } from "@/components/ui/RowGroup";
import { StatRow } from "@/components/ui/StatRow";
import { useEggCounts } from "@/hooks/useEggCounts";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { calculateRates, formatPercentage, RATE_LABELS } from "@/lib/incubation/rates";
import type { Incubation } from "@/lib/incubation/schema";
import { StoredHatchDateField } from "./StoredHatchDateField";

type EggCountsPanelProps = { incubation: Incubation; today: IsoDate };

export function EggCountsPanel({ incubation, today }: EggCountsPanelProps): ReactNode {
  const getFieldProps = useEggCounts(incubation);
  const rates = calculateRates(incubation);
  const hasHatched = Boolean(incubation.eggsHatched) || incubation.actualHatchDate !== null;

  return (
    <RowGroup>
      <Stepper label="Set" {...getFieldProps("eggsSet")} />
      <Stepper label="Fertile" isOptional {...getFieldProps("eggsFertile")} />
      <Stepper label="Hatched" isOptional {...getFieldProps("eggsHatched")} />
      <StatRow stats={RATE_LABELS.map(({ rate, label }) => ({ label, value: formatPercentage(rates[rate]) }))} />
      {hasHatched && <StoredHatchDateField incubation={incubation} today={today} />}
    </RowGroup>
  );
}
