import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useConnection } from "@/contexts/ConnectionContext";
import { useServices } from "@/contexts/ServicesContext";
import type { SpeciesExtra } from "@/lib/catalog/speciesExtras";
import { queryKeys } from "./queryClient";

export function useSpeciesExtra(externalTaxonId: number | null): UseQueryResult<SpeciesExtra | null> {
  const connection = useConnection();
  const { createSpeciesExtras } = useServices();
  return useQuery({
    queryKey: [...queryKeys.speciesExtra, externalTaxonId],
    queryFn: () => (externalTaxonId === null ? null : createSpeciesExtras(connection).getSpeciesExtra(externalTaxonId)),
    gcTime: 0,
  });
}
