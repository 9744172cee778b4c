import type { ReactNode } from "react";
import { IconCircle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import { useOpenLogEntry } from "@/hooks/useOpenLogEntry";
import type { IsoDate } from "@/lib/dates/calendarDate";
import { formatShortDate } from "@/lib/dates/formatDate";
import { getDayNumber } from "@/lib/incubation/milestones";
import type { Incubation } from "@/lib/incubation/schema";
import { countCandledEggs } from "@/lib/log/candling";
import type { Candling, LogEntry } from "@/lib/log/entries";
import { formatWeight, getGramsPerEgg } from "@/lib/log/weight";
import { formatCount } from "@/lib/text/formatCount";
import { usePreferences } from "@/stores/preferencesStore";
import { ENTRY_STYLES } from "./entryStyles";

type LogEntryRowProps = { incubation: Incubation; entry: LogEntry; today: IsoDate };

export function LogEntryRow({ incubation, entry, today }: LogEntryRowProps): ReactNode {
  const weightUnit = usePreferences((preferences) => preferences.weightUnit);
  const rowProps = {
    leading: <IconCircle {...ENTRY_STYLES[entry.kind]} />,
    onPress: useOpenLogEntry(incubation, entry),
  };
  const dateText = `Day ${getDayNumber(incubation, entry.date)} · ${formatShortDate(entry.date, today)}`;

  if (entry.kind === "note") return <Row {...rowProps} title={entry.note} subtitle={dateText} />;
  if (entry.kind === "weighing") {
    return (
      <Row
        {...rowProps}
        emphasis="strong"
        title={`${formatWeight(getGramsPerEgg(entry), weightUnit)} an egg`}
        subtitle={`${dateText} · ${formatCount(entry.eggCount, "egg")}`}
      />
    );
  }
  return (
    <Row
      {...rowProps}
      emphasis="strong"
      title={`${countCandledEggs(incubation, entry).developingCount} still developing`}
      subtitle={describeCandling(entry, dateText)}
    />
  );
}

function describeCandling({ clearCount, stoppedCount, note }: Candling, dateText: string): string {
  const parts = [dateText];
  if (clearCount > 0) parts.push(`${clearCount} clear`);
  if (stoppedCount > 0) parts.push(`${stoppedCount} stopped`);
  return `${parts.join(" · ")}\n${note}`.trim();
}
