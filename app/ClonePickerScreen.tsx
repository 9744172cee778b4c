import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { IncubationRow } from "@/components/incubation/IncubationRow";
import { GroupedList } from "@/components/ui/GroupedList";
import { NoResults } from "@/components/ui/NoResults";
import { QueryContent } from "@/components/ui/QueryContent";
import { SearchField } from "@/components/ui/SearchField";
import { useActiveIncubations, useArchivedIncubations } from "@/hooks/useIncubationQueries";
import { useToday } from "@/hooks/useToday";
import { searchIncubations } from "@/lib/incubation/search";
import type { ScreenProps } from "@/navigation/routes";
import { useTheme } from "@/theme/ThemeProvider";

export function ClonePickerScreen({ navigation }: ScreenProps<"ClonePicker">): ReactNode {
  const { tw } = useTheme();
  const today = useToday();
  const [query, setQuery] = useState("");
  const { data: activeRuns = [] } = useActiveIncubations();
  const archiveQuery = useArchivedIncubations();

  return (
    <>
      <View style={tw`px-4 py-1`}>
        <SearchField label="Search your runs" value={query} onChangeText={setQuery} />
      </View>
      <QueryContent query={archiveQuery}>
        {(archivedRuns) => (
          <GroupedList
            groups={[
              { title: "Active", items: searchIncubations(activeRuns, query) },
              { title: "Archived", items: searchIncubations(archivedRuns, query) },
            ]}
            getKey={(incubation) => incubation.id}
            renderRow={(cloneSource) => (
              <IncubationRow
                incubation={cloneSource}
                referenceDate={today}
                indicator={null}
                onPress={() => navigation.popTo("IncubationForm", { template: { cloneSource } })}
              />
            )}
            emptyState={<NoResults message="Try a bird, an incubator or a run number." />}
            scrollResetKey={query}
          />
        )}
      </QueryContent>
    </>
  );
}
