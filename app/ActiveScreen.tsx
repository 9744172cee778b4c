import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { IncubationCard } from "@/components/incubation/IncubationCard";
import { NoIncubations } from "@/components/incubation/NoIncubations";
import { ReminderBanner } from "@/components/reminders/ReminderBanner";
import { QueryContent } from "@/components/ui/QueryContent";
import { RoundButton } from "@/components/ui/RoundButton";
import { TabScreen } from "@/components/ui/TabScreen";
import { useIncubationActions } from "@/hooks/useIncubationActions";
import { useActiveIncubations } from "@/hooks/useIncubationQueries";
import { useStartIncubation } from "@/hooks/useStartIncubation";
import { useToday } from "@/hooks/useToday";
import { formatLongDate } from "@/lib/dates/formatDate";
import { sortByNextStep } from "@/lib/incubation/milestones";
import type { Incubation } from "@/lib/incubation/schema";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { useTheme } from "@/theme/ThemeProvider";

export function ActiveScreen(): ReactNode {
  const { tw } = useTheme();
  const navigation = useRootNavigation();
  const today = useToday();
  const query = useActiveIncubations();
  const startIncubation = useStartIncubation();
  const { finishIncubation } = useIncubationActions();

  function renderList(incubations: Incubation[]): ReactNode {
    if (incubations.length === 0) return <NoIncubations onStart={startIncubation} />;
    return (
      <FlashList
        data={sortByNextStep(incubations, today)}
        keyExtractor={(incubation) => incubation.id}
        renderItem={({ item }) => <IncubationCard incubation={item} today={today} onFinish={finishIncubation} />}
        ListHeaderComponent={<ReminderBanner style={tw`mb-3`} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={tw`px-4 py-1`}
      />
    );
  }

  const actions = (
    <>
      {Boolean(query.data?.length) && (
        <RoundButton
          icon="calendar-outline"
          label="Calendar"
          fill="input"
          onPress={() => navigation.navigate("Calendar")}
        />
      )}
      <RoundButton icon="add" label="New incubation" fill="primary" onPress={startIncubation} />
    </>
  );

  return (
    <TabScreen title="Incubations" subtitle={formatLongDate(today, today)} actions={actions}>
      <QueryContent query={query}>{renderList}</QueryContent>
    </TabScreen>
  );
}
