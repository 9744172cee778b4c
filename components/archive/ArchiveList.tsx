import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { GroupedList } from "@/components/ui/GroupedList";
import { NoResults } from "@/components/ui/NoResults";
import { SegmentedControl, type Segment } from "@/components/ui/SegmentedControl";
import { useIncubationActions } from "@/hooks/useIncubationActions";
import { summarizeGroups, type Grouping, type GroupSummary } from "@/lib/archive/summary";
import { groupBy } from "@/lib/collections/groupBy";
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
  const { getMenuActions } = useIncubationActions();
  const [view, setView] = useState<ArchiveView>("runs");
  const runs = searchIncubations(archivedRuns, query);
  if (runs.length === 0)
    return <NoResults message="Try a bird, an incubator, an egg source, a run number or a year." />;

  return (
    <GroupedList<Incubation | GroupSummary>
      header={
        <View style={tw`gap-3 pt-1`}>
          {showsSummary && <ArchiveSummaryCard runs={runs} />}
          <SegmentedControl label="Show hatch rates by" segments={VIEW_SEGMENTS} value={view} onChange={setView} />
        </View>
      }
      groups={
        view === "runs"
          ? groupByYear(runs)
          : [{ title: `Hatch of set, by ${view}`, items: summarizeGroups(runs, view) }]
      }
      getKey={(item) => ("id" in item ? item.id : item.name)}
      renderRow={(item) =>
        "id" in item ? (
          <ArchivedRunRow incubation={item} actions={getMenuActions(item)} />
        ) : (
          <GroupSummaryRow summary={item} showsEgg={view === "bird"} />
        )
      }
      scrollResetKey={query}
    />
  );
}

function groupByYear(runs: Incubation[]): { title: string; items: Incubation[] }[] {
  return [...groupBy(runs, (run) => run.setDate.slice(0, 4))].map(([title, items]) => ({ title, items }));
}
