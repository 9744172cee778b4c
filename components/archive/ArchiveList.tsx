import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { GroupedList } from "@/components/ui/GroupedList";
import { NoResults } from "@/components/ui/NoResults";
import { SegmentedControl, type Segment } from "@/components/ui/SegmentedControl";
import { useIncubationActions } from "@/hooks/useIncubationActions";
import { useToday } from "@/hooks/useToday";
import { summarizeGroups, type Grouping, type GroupSummary } from "@/lib/archive/summary";
import type { Incubation } from "@/lib/incubation/schema";
import { searchIncubations } from "@/lib/incubation/search";
import { useTheme } from "@/theme/ThemeProvider";
import { ArchivedRunRow } from "./ArchivedRunRow";
import { ArchiveSummaryCard } from "./ArchiveSummaryCard";
import { GroupSummaryRow } from "./GroupSummaryRow";

type ArchiveView = "runs" | Grouping;

const VIEW_SEGMENTS: Segment<ArchiveView>[] = [
  { value: "runs", label: "Runs" },
  { value: "bird", label: "Birds" },
  { value: "incubator", label: "Incubators" },
  { value: "source", label: "Sources" },
];

type ArchiveListProps = {
  archivedRuns: Incubation[];
  query: string;
  /** False while the keyboard is open, where the summary would push the matches out of view. */
  showsSummary: boolean;
};

export function ArchiveList({ archivedRuns, query, showsSummary }: ArchiveListProps): ReactNode {
  const { tw } = useTheme();
  const today = useToday();
  const { getMenuActions } = useIncubationActions();
  const [view, setView] = useState<ArchiveView>("runs");
  const runs = searchIncubations(archivedRuns, query);
  if (runs.length === 0)
    return <NoResults message="Try a bird, an incubator, an egg source, a run number or a year." />;

  return (
    <GroupedList<Incubation | GroupSummary>
      header={
        <View style={tw`gap-3 pt-1 pb-3`}>
          {showsSummary && <ArchiveSummaryCard runs={runs} />}
          <SegmentedControl label="Show hatch rates by" segments={VIEW_SEGMENTS} value={view} onChange={setView} />
        </View>
      }
      groups={[{ items: view === "runs" ? runs : summarizeGroups(runs, view) }]}
      getKey={(item) => ("id" in item ? item.id : item.name)}
      renderRow={(item) =>
        "id" in item ? (
          <ArchivedRunRow incubation={item} today={today} actions={getMenuActions(item)} />
        ) : (
          <GroupSummaryRow summary={item} showsEgg={view === "bird"} />
        )
      }
      scrollResetKey={query}
    />
  );
}
