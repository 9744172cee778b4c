import type { ReactNode } from "react";
import { Row } from "@/components/ui/Row";
import { RowValue } from "@/components/ui/RowValue";
import { useOpenLogEntry } from "@/hooks/useOpenLogEntry";
import { formatPercentage } from "@/lib/incubation/rates";
import type { Incubation } from "@/lib/incubation/schema";
import { formatWeight, type WeightUnit } from "@/lib/log/weight";
import { calculateLoss, type WeightLoss, type WeightPoint } from "@/lib/log/weightLoss";
import { formatCount } from "@/lib/text/formatCount";

type WeighingRowProps = {
  incubation: Incubation;
  point: WeightLoss["points"][number];
  startGrams: number | null;
  unit: WeightUnit;
};

export function WeighingRow({ incubation, point, startGrams, unit }: WeighingRowProps): ReactNode {
  const openEntry = useOpenLogEntry(incubation, point.weighing);

  return (
    <Row
      title={`Day ${point.day}`}
      subtitle={formatCount(point.weighing.eggCount, "egg")}
      emphasis="strong"
      trailing={<RowValue value={formatWeight(point.grams, unit)} detail={describeChange(point, startGrams)} />}
      onPress={openEntry}
    />
  );
}

function describeChange({ day, grams }: WeightPoint, startGrams: number | null): string | undefined {
  if (startGrams === null) return undefined;
  if (day === 0 && grams === startGrams) return "Starting weight";
  const loss = calculateLoss(startGrams, grams);
  return `${formatPercentage(Math.abs(loss))} ${loss < 0 ? "gained" : "lost"}`;
}
