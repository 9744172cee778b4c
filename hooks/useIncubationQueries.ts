import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useConnection } from "@/contexts/ConnectionContext";
import { readComparableCounts, readIncubation, readIncubations } from "@/lib/database/incubationTable";
import { readUsageHistory } from "@/lib/database/usageHistory";
import type { EggCounts, Incubation } from "@/lib/incubation/schema";
import type { UsageHistory } from "@/lib/incubation/suggestions";
import { queryKeys } from "./queryClient";

/** With `select`, the caller renders only when the selected value changes. */
export function useActiveIncubations<Data = Incubation[]>(
  select?: (incubations: Incubation[]) => Data,
): UseQueryResult<Data> {
  const connection = useConnection();
  return useQuery({
    queryKey: queryKeys.activeIncubations,
    queryFn: () => connection.runQuery((database) => readIncubations(database, "active")),
    select,
  });
}

export function useArchivedIncubations(): UseQueryResult<Incubation[]> {
  const connection = useConnection();
  return useQuery({
    queryKey: queryKeys.archivedIncubations,
    queryFn: () => connection.runQuery((database) => readIncubations(database, "archived")),
  });
}

/** The data is null when no run has `id`. */
export function useIncubation(id: string): UseQueryResult<Incubation | null> {
  const connection = useConnection();
  return useQuery({
    queryKey: [...queryKeys.incubationById, id],
    queryFn: () => connection.runQuery((database) => readIncubation(database, id)),
    refetchOnMount: "always",
  });
}

/** Returns the counts of the other archived runs of the same variety. */
export function useComparableRuns({ id, varietyId }: Incubation): UseQueryResult<EggCounts[]> {
  const connection = useConnection();
  return useQuery({
    queryKey: [...queryKeys.archivedIncubations, varietyId, id],
    queryFn: () => connection.runQuery((database) => readComparableCounts(database, varietyId, id)),
  });
}

export function useUsageHistory(): UseQueryResult<UsageHistory> {
  const connection = useConnection();
  return useQuery({
    queryKey: queryKeys.usageHistory,
    queryFn: () => connection.runQuery(readUsageHistory),
    refetchOnMount: "always",
  });
}
