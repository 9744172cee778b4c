import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { openConnection, type Connection } from "@/lib/database/connection";
import { usePreferences } from "@/stores/preferencesStore";
import { queryKeys } from "./queryClient";

/** Loads the stored preferences, then opens and migrates the database. */
export function useStartup(): UseQueryResult<Connection> {
  const { openDatabase } = useServices();
  return useQuery({
    queryKey: queryKeys.connection,
    queryFn: async () => {
      await usePreferences.persist.rehydrate();
      return openConnection(await openDatabase());
    },
    gcTime: Infinity,
  });
}
