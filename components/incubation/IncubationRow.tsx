import type { ComponentProps, ReactNode } from "react";
import { EggTile } from "@/components/egg/EggTile";
import { Row } from "@/components/ui/Row";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { formatShortDate } from "@/lib/dates/formatDate";
import { formatRunName } from "@/lib/incubation/runName";
import type { Incubation } from "@/lib/incubation/schema";

type IncubationRowProps = Omit<ComponentProps<typeof Row>, "title"> & {
  incubation: Incubation; /** The set date shows its year when that differs from the year of this date. */
  referenceDate: IsoDate;
};

export function IncubationRow({ incubation, referenceDate, ...rowProps }: IncubationRowProps): ReactNode {
  return (
    <Row
      title={incubation.varietyName}
      subtitle={`${formatRunName(incubation)} · ${formatShortDate(incubation.setDate, referenceDate)}`}
      emphasis="strong"
      leading={<EggTile varietyId={incubation.varietyId} />}
      {...rowProps}
    />
  );
}
