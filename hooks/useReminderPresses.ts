import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { useConnection } from "@/contexts/ConnectionContext";
import { useServices } from "@/contexts/ServicesContext";
import { readIncubation } from "@/lib/database/incubationTable";
import { createShowIncubationAction } from "@/navigation/actions";
import type { RootStackParamList } from "@/navigation/routes";

/** Opens the run of a pressed reminder, or home when there is none. `navigation` is null until it is ready. */
export function useReminderPresses(navigation: NavigationContainerRef<RootStackParamList> | null): void {
  const connection = useConnection();
  const { reminders } = useServices();

  useEffect(() => {
    if (!navigation) return;
    return reminders.subscribeToPresses(async (runId) => {
      const incubation = runId ? await connection.runQuery((database) => readIncubation(database, runId)) : null;
      const rootState = navigation.getRootState();
      if (incubation && rootState) navigation.dispatch(createShowIncubationAction(rootState, incubation.id));
      else navigation.navigate("Tabs", { screen: "Active" }, { pop: true });
    });
  }, [connection, navigation, reminders]);
}
