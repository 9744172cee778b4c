import { useDeferredValue, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { ChipList } from "@/components/ui/ChipList";
import { GroupedList } from "@/components/ui/GroupedList";
import { NoResults } from "@/components/ui/NoResults";
import { SearchField } from "@/components/ui/SearchField";
import { useUsageHistory } from "@/hooks/useIncubationQueries";
import { prepareSearchIndex } from "@/lib/catalog/search";
import { getCatalogSections, getGroupNames } from "@/lib/catalog/sections";
import { useTheme } from "@/theme/ThemeProvider";
import { VarietyRow } from "./VarietyRow";

const ALL_GROUPS_LABEL = "All";

type VarietyListProps = { onSelect: (varietyId: string) => void };

/** The searchable catalog, shared by the Catalog tab and the form's picker. */
export function VarietyList({ onSelect }: VarietyListProps): ReactNode {
  const { tw } = useTheme();
  const { data: history } = useUsageHistory();
  const [typedQuery, setTypedQuery] = useState("");
  const [group, setGroup] = useState<string | null>(null);
  const query = useDeferredValue(typedQuery);

  return (
    <>
      <View style={tw`gap-1.5 px-4 pt-1`}>
        <SearchField
          label="Search breeds and species"
          value={typedQuery}
          onChangeText={setTypedQuery}
          onFocus={prepareSearchIndex}
        />
        <ChipList
          labels={[ALL_GROUPS_LABEL, ...getGroupNames()]}
          selectedLabel={group ?? ALL_GROUPS_LABEL}
          onSelect={(label) => setGroup(label === ALL_GROUPS_LABEL ? null : label)}
        />
      </View>
      <GroupedList
        groups={getCatalogSections({ query, group }, history?.varietyIds ?? [])}
        getKey={(variety) => variety.id}
        renderRow={(variety) => <VarietyRow variety={variety} onSelect={onSelect} />}
        scrollResetKey={`${group} ${query}`}
        emptyState={
          <NoResults message="Pick the closest bird, then edit its temperatures and days to suit yours.">
            {group !== null && <Button variant="subtle" label="Search all groups" onPress={() => setGroup(null)} />}
          </NoResults>
        }
      />
    </>
  );
}
