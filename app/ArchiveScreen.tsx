import { useDeferredValue, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { ArchiveList } from "@/components/archive/ArchiveList";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconCircle } from "@/components/ui/IconCircle";
import { QueryContent } from "@/components/ui/QueryContent";
import { RoundButton } from "@/components/ui/RoundButton";
import { SearchField } from "@/components/ui/SearchField";
import { TabScreen } from "@/components/ui/TabScreen";
import { useShareArchiveCsv } from "@/hooks/useFileExports";
import { useArchivedIncubations } from "@/hooks/useIncubationQueries";
import type { Incubation } from "@/lib/incubation/schema";
import { formatCount } from "@/lib/text/formatCount";
import { useTheme } from "@/theme/ThemeProvider";

export function ArchiveScreen(): ReactNode {
  const { tw } = useTheme();
  const archiveQuery = useArchivedIncubations();
  const { mutate: shareCsv, isPending: isSharing } = useShareArchiveCsv();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useDeferredValue(searchText ?? "");
  const runCount = archiveQuery.data?.length ?? 0;

  function renderContent(runs: Incubation[]): ReactNode {
    if (runs.length === 0) {
      return (
        <EmptyState
          illustration={<IconCircle icon="stats-chart" tone="primary" size={112} />}
          title="Finished runs appear here"
          message="Archive a run after its hatch to keep the record and compare your hatch rates."
        />
      );
    }
    return (
      <>
        {searchText !== null && (
          <View style={tw`px-4 pt-1 pb-2`}>
            <SearchField label="Search finished runs" value={searchText} onChangeText={setSearchText} autoFocus />
          </View>
        )}
        <ArchiveList archivedRuns={runs} query={query} showsSummary={!isKeyboardVisible || searchText === null} />
      </>
    );
  }

  const actions = (
    <>
      {searchText === null ? (
        <RoundButton icon="search" label="Search" fill="input" onPress={() => setSearchText("")} />
      ) : (
        <RoundButton icon="close" label="Close search" fill="input" onPress={() => setSearchText(null)} />
      )}
      <RoundButton icon="share-outline" label="Export as CSV" fill="input" isDisabled={isSharing} onPress={shareCsv} />
    </>
  );

  return (
    <TabScreen
      title="Archive"
      subtitle={runCount > 0 ? formatCount(runCount, "finished run") : undefined}
      actions={runCount > 0 && actions}
    >
      <QueryContent query={archiveQuery}>{renderContent}</QueryContent>
    </TabScreen>
  );
}
